import { CONVEYOR_ISOLATION } from './jsas/conveyorIsolation.js';
import { FORKLIFT_PRE_START } from './jsas/forkliftPreStart.js';
import { HOT_WORK } from './jsas/hotWork.js';
import { SOFTWARE_CHANGE } from './jsas/softwareChange.js';
import { TANK_ENTRY } from './jsas/tankEntry.js';
import { WORK_AT_HEIGHT } from './jsas/workAtHeight.js';

// Everything here is fictional, and none of it is safety advice.
export const ORGANISATION_NAME = 'Redgum Aggregates';

export const SITES = { quarry: 'North Quarry', terminal: 'Harbour Terminal' };

/** People without an entry in accounts.json have no password, and only appear in the history. */
export const PEOPLE = {
  admin: { displayName: 'Alex Morgan', sites: ['quarry', 'terminal'] },
  worker: { displayName: 'Dana Kowalski', sites: ['quarry', 'terminal'] },
  contractor: { displayName: 'Tomas Ruiz', sites: ['quarry'] },
  supervisor: { displayName: 'Priya Nair', sites: ['quarry'] },
  supervisor2: { displayName: 'Owen Clarke', sites: ['terminal'] },
  owner: { displayName: 'Mei Tanaka', sites: ['quarry', 'terminal'] },
  fitter: { displayName: 'Sam Okafor', sites: ['quarry'] },
  driver: { displayName: 'Lena Fischer', sites: ['terminal'] },
};

export const JSAS = {
  tankEntry: { site: 'quarry', outline: TANK_ENTRY },
  conveyor: { site: 'quarry', outline: CONVEYOR_ISOLATION },
  height: { site: 'quarry', outline: WORK_AT_HEIGHT },
  software: { site: 'quarry', outline: SOFTWARE_CHANGE },
  hotWork: { site: 'terminal', outline: HOT_WORK },
  forklift: { site: 'terminal', outline: FORKLIFT_PRE_START },
};

export const ASSETS = [
  { site: 'quarry', name: 'Tank T-204', type: 'equipment', pin: '482913', jsas: ['tankEntry', 'height'] },
  { site: 'quarry', name: 'Thickener T-310', type: 'equipment', pin: '004821', jsas: ['tankEntry'] },
  { site: 'quarry', name: 'Conveyor CV-12', type: 'machinery', pin: '731506', jsas: ['conveyor'] },
  { site: 'quarry', name: 'Stacker ST-2', type: 'machinery', pin: '260744', jsas: ['conveyor', 'height'] },
  { site: 'quarry', name: 'Screen house roof', type: 'location', pin: '918350', jsas: ['height'] },
  { site: 'quarry', name: 'Crusher PLC', type: 'software', pin: '557102', jsas: ['software'] },
  { site: 'quarry', name: 'Wash plant SCADA', type: 'software', pin: '346889', jsas: ['software'] },
  { site: 'terminal', name: 'Forklift FL-07', type: 'machinery', pin: '615228', jsas: ['forklift'] },
  { site: 'terminal', name: 'Forklift FL-11', type: 'machinery', pin: '173964', jsas: ['forklift'] },
  { site: 'terminal', name: 'Workshop bay 2', type: 'location', pin: '829471', jsas: ['hotWork'] },
  { site: 'terminal', name: 'Berth 3', type: 'location', pin: '094637', jsas: ['hotWork'] },
  { site: 'terminal', name: 'Welding set W-5', type: 'equipment', pin: '402785', jsas: ['hotWork'] },
];

/** `firstDueInDays` is relative to today. The owner has verified every past occurrence of an `isUpToDate` one. */
export const SCHEDULES = [
  { jsa: 'conveyor', control: 'Conveyor guard interlock', recurrence: 'weekly', firstDueInDays: -1 },
  { jsa: 'forklift', control: 'Brakes tested', recurrence: 'daily', firstDueInDays: -6, isUpToDate: true },
  { jsa: 'height', control: 'Anchor point inspection', recurrence: 'monthly', firstDueInDays: 0 },
];
