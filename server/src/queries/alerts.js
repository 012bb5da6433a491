import { queryRows } from '../database/rows.js';

/** Inserts `alert` once for each of `userIds`, and returns the ids of the new rows. */
export async function insertAlerts(db, userIds, alert) {
  const { orgId, siteId, kind, stopId = null, checkId = null, title, body, createdAt, emailDueAt } = alert;
  const { rows } = await db.query(
    `INSERT INTO alerts (user_id, org_id, site_id, kind, stop_id, check_id, title, body, created_at, email_due_at)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5, $6, $7, $8, $9, $10 ON CONFLICT DO NOTHING RETURNING id`,
    [userIds, orgId, siteId, kind, stopId, checkId, title, body, createdAt, emailDueAt],
  );
  return rows.map((row) => row.id);
}

/** Lists `{ id, role }` of the site's supervisors and the owners of `controlIds`, except the record's author. */
export function listAlertRecipients(db, { siteId, jsaId, userId }, controlIds) {
  return queryRows(
    db,
    `SELECT u.id, u.role FROM site_grants g JOIN users u ON u.id = g.user_id
     WHERE g.site_id = $1 AND NOT g.revoked AND u.active AND u.id <> $2 AND (u.role = 'supervisor'
       OR u.id IN (SELECT owner_user_id FROM control_owners WHERE jsa_id = $3 AND control_id = ANY ($4)))`,
    [siteId, userId, jsaId, controlIds],
  );
}

export function listAdministrators(db, orgId) {
  return queryRows(db, 'SELECT id FROM users WHERE org_id = $1 AND is_admin AND active', [orgId]);
}

/** An administrator's escalations are listed for every site. Other alerts follow the user's sites. */
export function listRecentAlerts(db, user, { since, limit }) {
  return queryRows(
    db,
    `SELECT id, kind, site_id, stop_id, check_id, title, body, created_at, is_read FROM alerts
     WHERE user_id = $1 AND created_at > $2 AND CASE kind WHEN 'escalation' THEN $3 ELSE site_id = ANY ($4) END
     ORDER BY created_at DESC, id LIMIT $5`,
    [user.id, since, user.isAdmin, user.siteIds, limit],
  );
}

export async function updateAlertsAsRead(db, userId, alertIds) {
  await db.query('UPDATE alerts SET is_read = true WHERE user_id = $1 AND id = ANY ($2)', [userId, alertIds]);
}
