import { queryRow } from '../database/rows.js';

/** Inserts a session and prunes the user's expired ones. */
export async function insertSession(db, { tokenHash, userId, kind, expiresAt, now }) {
  await db.query(
    `WITH pruned AS (DELETE FROM sessions WHERE user_id = $2 AND expires_at <= $5)
     INSERT INTO sessions (token_hash, user_id, kind, expires_at) VALUES ($1, $2, $3, $4)`,
    [tokenHash, userId, kind, expiresAt, now],
  );
}

export function findSessionUser(db, { tokenHash, kind, now }) {
  const text = `
    SELECT u.*, s.expires_at FROM sessions s JOIN user_profiles u ON u.id = s.user_id
    WHERE s.token_hash = $1 AND s.kind = $2 AND s.expires_at > $3 AND u.active`;
  return queryRow(db, { name: 'findSessionUser', text }, [tokenHash, kind, now]);
}

export async function extendSession(db, tokenHash, expiresAt) {
  await db.query('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [tokenHash, expiresAt]);
}

export async function deleteSession(db, tokenHash) {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

/** Ends every session of the user except the one with `keptTokenHash`, which may be null. */
export async function deleteUserSessions(db, userId, keptTokenHash) {
  await db.query('DELETE FROM sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2', [
    userId,
    keptTokenHash,
  ]);
}
