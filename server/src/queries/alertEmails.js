import { queryRow } from '../database/rows.js';

/** Adds one job for each alert. The job key replaces a waiting job, which resets its backoff. */
export async function enqueueAlertEmails(db, alertIds) {
  await db.query(
    `SELECT graphile_worker.add_job('sendAlertEmail', json_build_object('alertId', id), job_key => id::text)
     FROM unnest($1::uuid[]) AS id`,
    [alertIds],
  );
}

export async function listDueAlertIds(db, now) {
  const { rows } = await db.query('SELECT id FROM alerts WHERE email_due_at <= $1 ORDER BY created_at', [
    now,
  ]);
  return rows.map((row) => row.id);
}

/** Postpones a due e-mail until `expiresAt` and returns its alert. Returns null when it is not due. */
export function leaseAlertEmail(db, alertId, { now, expiresAt }) {
  return queryRow(
    db,
    `UPDATE alerts a SET email_due_at = $3 FROM users u, sites
     WHERE a.id = $1 AND a.email_due_at <= $2 AND u.id = a.user_id AND sites.id = a.site_id
     RETURNING a.*, u.email, u.display_name, u.active AS is_recipient_active, sites.time_zone`,
    [alertId, now, expiresAt],
  );
}

export async function updateAlertDelivery(db, alertId, { emailDueAt, emailedAt = null, emailError = null }) {
  await db.query(
    'UPDATE alerts SET email_due_at = $2, emailed_at = $3, email_error = $4 WHERE id = $1 AND emailed_at IS NULL',
    [alertId, emailDueAt, emailedAt, emailError],
  );
}
