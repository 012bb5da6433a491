import { queryRow } from '../database/rows.js';

export function insertJsa(db, { orgId, siteId, draft }, stamp) {
  return queryRow(
    db,
    'INSERT INTO jsas (org_id, site_id, draft, updated_at) VALUES ($1, $2, $3, $4) RETURNING *',
    [orgId, siteId, draft, stamp],
  );
}

export function findJsaForUpdate(client, orgId, jsaId) {
  return queryRow(client, 'SELECT * FROM jsas WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE', [
    orgId,
    jsaId,
  ]);
}

export function updateJsaDraft(db, { orgId, jsaId, draft, draftRevision }) {
  return queryRow(
    db,
    `UPDATE jsas SET draft = $3, draft_revision = draft_revision + 1
     WHERE org_id = $1 AND id = $2 AND draft_revision = $4 RETURNING *`,
    [orgId, jsaId, draft, draftRevision],
  );
}

export async function updateJsaStamp(db, jsaId, stamp) {
  await db.query('UPDATE jsas SET updated_at = $2 WHERE id = $1', [jsaId, stamp]);
}

export function markJsaPublished(db, jsaId, version) {
  return queryRow(
    db,
    `UPDATE jsas SET status = 'published', version = $2, draft = NULL, draft_revision = draft_revision + 1
     WHERE id = $1 RETURNING *`,
    [jsaId, version],
  );
}

export function markJsaRetired(db, jsaId) {
  return queryRow(db, `UPDATE jsas SET status = 'retired' WHERE id = $1 RETURNING *`, [jsaId]);
}

export async function replaceJsaAssets(db, jsa, assetIds) {
  await db.query('DELETE FROM jsa_assets WHERE jsa_id = $1', [jsa.id]);
  await db.query(
    'INSERT INTO jsa_assets (jsa_id, asset_id) SELECT $1, id FROM assets WHERE site_id = $2 AND id = ANY ($3)',
    [jsa.id, jsa.siteId, assetIds],
  );
}

export async function upsertControlOwner(db, { jsaId, controlId, ownerUserId }) {
  await db.query(
    `INSERT INTO control_owners (jsa_id, control_id, owner_user_id) VALUES ($1, $2, $3)
     ON CONFLICT (jsa_id, control_id) DO UPDATE SET owner_user_id = $3`,
    [jsaId, controlId, ownerUserId],
  );
}
