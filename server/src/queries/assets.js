import { queryRow, queryRows } from '../database/rows.js';

export function insertAsset(db, { orgId, siteId, name, type, qrValue, pin }, stamp) {
  return queryRow(
    db,
    `INSERT INTO assets (org_id, site_id, name, type, qr_value, pin, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *`,
    [orgId, siteId, name, type, qrValue, pin, stamp],
  );
}

export function findAsset(db, orgId, assetId) {
  return queryRow(db, 'SELECT * FROM assets WHERE org_id = $1 AND id = $2', [orgId, assetId]);
}

export function updateAssetRow(db, { id, siteId, name, type, qrValue, pin, archived }, stamp) {
  return queryRow(
    db,
    `UPDATE assets SET site_id = $2, name = $3, type = $4, qr_value = $5, pin = $6, archived = $7, updated_at = $8
     WHERE id = $1 RETURNING *`,
    [id, siteId, name, type, qrValue, pin, archived, stamp],
  );
}

export function listOrganisationAssets(db, orgId) {
  return queryRows(
    db,
    `SELECT a.id, a.site_id, sites.name AS site_name, a.name, a.type, a.qr_value, a.pin, a.archived,
       ARRAY(SELECT jsa_id FROM jsa_assets WHERE asset_id = a.id) AS jsa_ids
     FROM assets a JOIN sites ON sites.id = a.site_id WHERE a.org_id = $1 ORDER BY lower(a.name), a.id`,
    [orgId],
  );
}

export function listSiteAssetsByIds(db, siteId, assetIds) {
  return queryRows(db, 'SELECT id, name FROM assets WHERE site_id = $1 AND id = ANY ($2) ORDER BY name', [
    siteId,
    assetIds,
  ]);
}

export async function isPinTaken(db, orgId, pin) {
  const { rowCount } = await db.query('SELECT FROM assets WHERE org_id = $1 AND pin = $2', [orgId, pin]);
  return rowCount > 0;
}

/** Links the asset to exactly `jsaIds`, and stamps every JSA that was or is now linked. */
export async function replaceAssetJsas(db, assetId, jsaIds, stamp) {
  await db.query(
    `WITH unlinked AS (DELETE FROM jsa_assets WHERE asset_id = $1 RETURNING jsa_id)
     UPDATE jsas SET updated_at = $3 WHERE id = ANY ($2::uuid[] || ARRAY(SELECT jsa_id FROM unlinked))`,
    [assetId, jsaIds, stamp],
  );
  await db.query('INSERT INTO jsa_assets (jsa_id, asset_id) SELECT unnest($2::uuid[]), $1', [
    assetId,
    jsaIds,
  ]);
}
