import { queryRow } from '../database/rows.js';

export function insertJsa(db, { orgId, siteId, draft }, stamp) {
  return queryRow(
    db,
    'INSERT INTO jsas (org_id, site_id, draft, updated_at) VALUES ($1, $2, $3, $4) RETURNING *',
    [orgId, siteId, draft, stamp],
  );
}

/** `controlOwners` maps control id to user id. */
export function findJsa(db, orgId, jsaId) {
  return queryRow(
    db,
    `SELECT *, (SELECT coalesce(json_object_agg(control_id, owner_user_id), '{}') FROM control_owners
                WHERE jsa_id = jsas.id) AS control_owners
     FROM jsas WHERE org_id = $1 AND id = $2`,
    [orgId, jsaId],
  );
}

export async function lockJsa(client, orgId, jsaId) {
  await client.query('SELECT FROM jsas WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE', [orgId, jsaId]);
}

/** A null `draft` discards the unpublished changes. */
export function updateJsaDraft(db, jsaId, draft) {
  return queryRow(
    db,
    'UPDATE jsas SET draft = $2, draft_revision = draft_revision + 1 WHERE id = $1 RETURNING *',
    [jsaId, draft],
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

export function updateJsaStatus(db, jsaId, status) {
  return queryRow(db, 'UPDATE jsas SET status = $2 WHERE id = $1 RETURNING *', [jsaId, status]);
}

export async function replaceJsaAssets(db, jsaId, assetIds) {
  await db.query('DELETE FROM jsa_assets WHERE jsa_id = $1', [jsaId]);
  await db.query('INSERT INTO jsa_assets (jsa_id, asset_id) SELECT $1, unnest($2::uuid[])', [
    jsaId,
    assetIds,
  ]);
}

export async function upsertControlOwner(db, { jsaId, controlId, ownerUserId }) {
  await db.query(
    `INSERT INTO control_owners (jsa_id, control_id, owner_user_id) VALUES ($1, $2, $3)
     ON CONFLICT (jsa_id, control_id) DO UPDATE SET owner_user_id = $3`,
    [jsaId, controlId, ownerUserId],
  );
}

export async function deleteControlOwner(db, { jsaId, controlId }) {
  await db.query('DELETE FROM control_owners WHERE jsa_id = $1 AND control_id = $2', [jsaId, controlId]);
}
