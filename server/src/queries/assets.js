import { queryRow } from '../database/rows.js';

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
