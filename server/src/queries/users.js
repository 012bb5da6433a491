import { queryRow, queryRows } from '../database/rows.js';
import { deletePasswordLink } from './passwordLinks.js';

export function findActiveCredentials(db, email) {
  return queryRow(db, 'SELECT id, password_hash FROM users WHERE email = $1 AND active', [email]);
}

/** Locks the user until the transaction ends, if they are active and still have `passwordHash`. Returns whether it did. */
export async function lockCredentials(client, { id, passwordHash }) {
  const { rowCount } = await client.query(
    'SELECT FROM users WHERE id = $1 AND password_hash = $2 AND active FOR NO KEY UPDATE',
    [id, passwordHash],
  );
  return rowCount > 0;
}

export function findUser(db, userId) {
  return queryRow(db, 'SELECT * FROM user_profiles WHERE id = $1', [userId]);
}

export async function insertUser(db, user, stamp) {
  const { orgId, email, displayName, role, employment, isAdmin = false, passwordHash = null } = user;
  const { id } = await queryRow(
    db,
    `INSERT INTO users (org_id, email, display_name, role, employment, is_admin, password_hash, sites_updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [orgId, email, displayName, role, employment, isAdmin, passwordHash, stamp],
  );
  return id;
}

/** Makes `siteIds` the user's current sites and marks every other grant as revoked. */
export async function replaceSiteGrants(db, { orgId, userId, siteIds }, stamp) {
  await db.query(
    `WITH granted AS (
       INSERT INTO site_grants (org_id, user_id, site_id) SELECT $1, $2, unnest($3::uuid[])
       ON CONFLICT (user_id, site_id) DO UPDATE SET revoked = false WHERE site_grants.org_id = $1
     ), revoked AS (
       UPDATE site_grants SET revoked = true WHERE org_id = $1 AND user_id = $2 AND site_id <> ALL ($3)
     )
     UPDATE users SET sites_updated_at = $4 WHERE org_id = $1 AND id = $2`,
    [orgId, userId, siteIds, stamp],
  );
}

/** True for a current or a revoked grant. */
export async function hasEverHadSite(db, userId, siteId) {
  const { rowCount } = await db.query('SELECT FROM site_grants WHERE user_id = $1 AND site_id = $2', [
    userId,
    siteId,
  ]);
  return rowCount > 0;
}

/** Also cancels the user's password link, which could otherwise replace the new password. */
export async function updatePasswordHash(db, userId, passwordHash) {
  await db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
  await deletePasswordLink(db, userId);
}

/** Lists everyone who has, or has had, one of `siteIds`. */
export function listSitePeople(db, siteIds) {
  return queryRows(
    db,
    `SELECT id, display_name FROM users
     WHERE id IN (SELECT user_id FROM site_grants WHERE site_id = ANY ($1)) ORDER BY display_name`,
    [siteIds],
  );
}

export function findUserByEmail(db, email) {
  return queryRow(db, 'SELECT * FROM user_profiles WHERE email = $1', [email]);
}

export function listOrganisationUsers(db, orgId) {
  return queryRows(
    db,
    `SELECT profile.*, users.password_hash IS NOT NULL AS has_password
     FROM user_profiles profile JOIN users USING (id)
     WHERE profile.org_id = $1 ORDER BY lower(profile.display_name), id`,
    [orgId],
  );
}

export async function updateUserRow(db, { id, email, displayName, role, employment, isAdmin, active }) {
  await db.query(
    `UPDATE users SET email = $2, display_name = $3, role = $4, employment = $5, is_admin = $6, active = $7
     WHERE id = $1`,
    [id, email, displayName, role, employment, isAdmin, active],
  );
}
