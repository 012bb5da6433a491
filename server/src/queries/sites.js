import { queryRow, queryRows } from '../database/rows.js';

export function insertSite(db, { orgId, name, timeZone }) {
  return queryRow(db, 'INSERT INTO sites (org_id, name, time_zone) VALUES ($1, $2, $3) RETURNING *', [
    orgId,
    name,
    timeZone,
  ]);
}

export function listSitesByIds(db, siteIds) {
  return queryRows(db, 'SELECT id, org_id, name, time_zone FROM sites WHERE id = ANY ($1) ORDER BY name', [
    siteIds,
  ]);
}

export function findSite(db, orgId, siteId) {
  return queryRow(db, 'SELECT * FROM sites WHERE org_id = $1 AND id = $2', [orgId, siteId]);
}

export function listOrganisationSites(db, orgId) {
  return queryRows(db, 'SELECT * FROM sites WHERE org_id = $1 ORDER BY lower(name)', [orgId]);
}

export function updateSiteRow(db, siteId, { name, timeZone }) {
  return queryRow(db, 'UPDATE sites SET name = $2, time_zone = $3 WHERE id = $1 RETURNING *', [
    siteId,
    name,
    timeZone,
  ]);
}
