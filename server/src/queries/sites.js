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
