import { buildCondition } from '../database/conditions.js';
import { queryRows } from '../database/rows.js';
import { CHECK_COLUMNS } from './checks.js';
import { IS_RESOLVED, matchColumn, matchResult } from './recordLists.js';
import { queryStops } from './stops.js';

// Every fragment here reads checks or stop_events under the alias "r". These two match their indexes.
export const CHECK_TIME = 'get_occurred_at(r.submitted_at, r.received_at, r.clock_flagged)';
export const STOP_TIME = 'get_occurred_at(r.raised_at, r.received_at, r.clock_flagged)';

/** Selects the record's own entry from `siteTimes`, a Map of site id to Date. */
function selectSiteTime(siteTimes, bind) {
  const siteIndex = `array_position(${bind([...siteTimes.keys()])}::uuid[], r.site_id)`;
  return `(${bind([...siteTimes.values()])}::timestamptz[])[${siteIndex}]`;
}

function createRecordConditions(recordTime) {
  // The first comparison is the one that an index serves; the second is exact for the record's site.
  const compareTime = (operator, pickBound) => (siteTimes, bind) =>
    `${recordTime} ${operator} ${bind(new Date(pickBound(...siteTimes.values())))}
     AND ${recordTime} ${operator} ${selectSiteTime(siteTimes, bind)}`;
  return {
    orgId: matchColumn('org_id'),
    siteId: matchColumn('site_id'),
    assetId: matchColumn('asset_id'),
    jsaId: matchColumn('jsa_id'),
    userId: matchColumn('user_id'),
    startTimes: compareTime('>=', Math.min),
    endTimes: compareTime('<=', Math.max),
    cursor: ({ time, id }, bind) => `(${recordTime}, r.id) < (${bind(time)}, ${bind(id)})`,
  };
}

const CONTROL_ID_ARRAYS = {
  verified: 'r.verified_control_ids',
  failed: 'r.failed_control_ids',
  skipped: 'r.skipped_control_ids',
  any: 'r.verified_control_ids || r.failed_control_ids || r.skipped_control_ids',
};

export const CHECK_CONDITIONS = {
  ...createRecordConditions(CHECK_TIME),
  result: matchResult,
  control: ({ id, outcome = 'any' }, bind) => `${bind(id)} = ANY (${CONTROL_ID_ARRAYS[outcome]})`,
};

const IS_RESUMED = 'EXISTS (SELECT FROM stop_resumptions WHERE stop_id = r.id)';
const STOP_STATUS_CONDITIONS = {
  unresolved: `NOT ${IS_RESOLVED}`,
  open: `NOT ${IS_RESOLVED} AND NOT ${IS_RESUMED}`,
  resumed: `NOT ${IS_RESOLVED} AND ${IS_RESUMED}`,
  resolved: IS_RESOLVED,
};

export const STOP_CONDITIONS = {
  ...createRecordConditions(STOP_TIME),
  status: (status) => STOP_STATUS_CONDITIONS[status],
  control: ({ id }, bind) => `r.control_id = ${bind(id)}`,
};

/** Picks the page from the table first, so that the view's joins run only for the rows returned. */
function buildSearchQuery({ table, view, columns, recordTime, conditions }, filters, limit) {
  const { condition, values, bind } = buildCondition(conditions, filters);
  const text = `
    SELECT record.*, page.occurred_at, (SELECT time_zone FROM sites WHERE id = record.site_id) AS time_zone
    FROM (
      SELECT r.id, ${recordTime} AS occurred_at FROM ${table} r
      WHERE ${condition} ORDER BY occurred_at DESC, r.id DESC LIMIT ${bind(limit)}
    ) page, LATERAL (SELECT ${columns} FROM ${view} WHERE id = page.id LIMIT 1) record
    ORDER BY page.occurred_at DESC, page.id DESC`;
  return { text, values };
}

const CHECK_SOURCE = {
  table: 'checks',
  view: 'check_records',
  columns: CHECK_COLUMNS,
  recordTime: CHECK_TIME,
  conditions: CHECK_CONDITIONS,
};
const STOP_SOURCE = {
  table: 'stop_events',
  view: 'stop_records',
  columns: '*',
  recordTime: STOP_TIME,
  conditions: STOP_CONDITIONS,
};

export function searchChecks(db, filters, limit) {
  return queryRows(db, buildSearchQuery(CHECK_SOURCE, filters, limit));
}

export function searchStops(db, filters, limit) {
  return queryStops(db, buildSearchQuery(STOP_SOURCE, filters, limit));
}

export function listAnswersOfChecks(db, checkIds) {
  return queryRows(
    db,
    `SELECT check_id, question_id, value, comment, photo_ids, answered_at, changes
     FROM answers WHERE check_id = ANY ($1)`,
    [checkIds],
  );
}
