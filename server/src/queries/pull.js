import { queryRow, queryRows } from '../database/rows.js';

export function findPullStamps(db, userId) {
  return queryRow(
    db,
    `SELECT stamp.updated_at, users.sites_updated_at
     FROM users JOIN catalogue_stamps stamp USING (org_id) WHERE users.id = $1`,
    [userId],
  );
}

export function listChangedAssets(db, orgId, since) {
  return queryRows(
    db,
    'SELECT id, site_id, name, type, qr_value, pin, archived FROM assets WHERE org_id = $1 AND updated_at > $2',
    [orgId, since],
  );
}

export async function listOtherSiteCodes(db, { orgId, siteIds }) {
  const { rows } = await db.query(
    'SELECT pin, qr_value FROM assets WHERE org_id = $1 AND site_id <> ALL ($2) AND NOT archived',
    [orgId, siteIds],
  );
  return rows.flatMap((row) => [row.pin, row.qr_value]);
}

/** Lists published and retired JSAs at their latest version. `controlOwners` maps control id to user id. */
export function listChangedJsas(db, siteIds, since) {
  return queryRows(
    db,
    `SELECT j.id, j.site_id, j.status, j.version, j.updated_at,
       v.title, v.activity, v.steps, v.questions, v.published_at,
       to_json(ARRAY(SELECT asset_id FROM jsa_assets WHERE jsa_id = j.id ORDER BY asset_id)) AS asset_ids,
       (SELECT json_object_agg(control_id, owner_user_id) FROM control_owners WHERE jsa_id = j.id) AS control_owners
     FROM jsas j JOIN jsa_versions v ON v.jsa_id = j.id AND v.version = j.version
     WHERE j.site_id = ANY ($1) AND j.updated_at > $2`,
    [siteIds, since],
  );
}
