import { formatCursor } from '@midrail/rules/src/schemas/lists.js';
import { DateTime } from 'luxon';
import { NotFoundError } from '../errors.js';
import { findCheck } from '../queries/checks.js';
import { findPhoto, findPhotoContent } from '../queries/photos.js';
import { searchChecks, searchStops } from '../queries/recordSearch.js';
import { findSite, listOrganisationSites } from '../queries/sites.js';
import { findStop } from '../queries/stops.js';
import { loadCheckDetail, loadStopDetail } from './recordDetail.js';
import { listPage } from './recordLists.js';
import { getUser } from './users.js';

/** Maps each site's id to the instant that `pickInstant` takes from `date` in that site's time zone. */
function mapSiteTimes(sites, date, pickInstant) {
  if (!date || sites.length === 0) return null;
  return new Map(
    sites.map(({ id, timeZone }) => [id, pickInstant(DateTime.fromISO(date, { zone: timeZone })).toJSDate()]),
  );
}

/** Turns a request's filters into those of the search queries, limited to the actor's organisation. */
export async function resolveFilters(db, actor, { from, to, controlId, controlOutcome, ...filters }) {
  const sites = from || to ? await listOrganisationSites(db, actor.orgId) : [];
  return {
    ...filters,
    orgId: actor.orgId,
    control: controlId && { id: controlId, outcome: controlOutcome },
    startTimes: mapSiteTimes(sites, from, (day) => day.startOf('day')),
    endTimes: mapSiteTimes(sites, to, (day) => day.endOf('day')),
  };
}

async function searchPage(searchRecords, { pool }, actor, { cursor, limit, ...filters }) {
  const getCursor = (record) => formatCursor(record.occurredAt, record.id);
  return listPage(searchRecords, pool, await resolveFilters(pool, actor, filters), {
    cursor,
    limit,
    getCursor,
  });
}

export function searchCheckPage(context, actor, query) {
  return searchPage(searchChecks, context, actor, query);
}

export function searchStopPage(context, actor, query) {
  return searchPage(searchStops, context, actor, query);
}

/** Returns `record` with its site's time zone, if it exists and is in the actor's organisation. */
async function authorizeRecord(db, actor, record) {
  const site = record && (await findSite(db, actor.orgId, record.siteId));
  if (!site) throw new NotFoundError();
  return { ...record, timeZone: site.timeZone };
}

export async function getOrganisationCheck(context, actor, checkId) {
  const check = await findCheck(context.pool, checkId);
  return loadCheckDetail(context, await authorizeRecord(context.pool, actor, check));
}

export async function getOrganisationStop(context, actor, stopId) {
  const stop = await findStop(context.pool, stopId);
  return loadStopDetail(context, await authorizeRecord(context.pool, actor, stop));
}

export async function readOrganisationPhoto({ pool }, actor, photoId) {
  const photo = await findPhoto(pool, photoId);
  if (!photo) throw new NotFoundError();
  // Throws for an uploader from another organisation.
  await getUser(pool, actor, photo.userId);
  return findPhotoContent(pool, photoId);
}
