import { queryRow } from '../database/rows.js';

export async function upsertPasswordLink(db, { userId, tokenHash, expiresAt }) {
  await db.query(
    `INSERT INTO password_links (user_id, token_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET token_hash = $2, expires_at = $3`,
    [userId, tokenHash, expiresAt],
  );
}

/** Locks the link, so that only one of two concurrent transactions can redeem it. */
export function findPasswordLinkUser(db, tokenHash, now) {
  return queryRow(
    db,
    `SELECT u.* FROM password_links link JOIN user_profiles u ON u.id = link.user_id
     WHERE link.token_hash = $1 AND link.expires_at > $2 AND u.active FOR UPDATE OF link`,
    [tokenHash, now],
  );
}

export async function deletePasswordLink(db, userId) {
  await db.query('DELETE FROM password_links WHERE user_id = $1', [userId]);
}
