import { queryRow, queryRows } from '../database/rows.js';

export function insertSchedule(db, { orgId, jsaId, controlId, ownerUserId, recurrence, firstDueDate }) {
  return queryRow(
    db,
    `INSERT INTO schedules (org_id, jsa_id, control_id, owner_user_id, recurrence, first_due_date, next_due_date)
     VALUES ($1, $2, $3, $4, $5, $6, $6) RETURNING id`,
    [orgId, jsaId, controlId, ownerUserId, recurrence, firstDueDate],
  );
}

export function listRunningSchedules(db, orgId) {
  return queryRows(
    db,
    'SELECT * FROM schedule_records WHERE org_id = $1 AND NOT ended ORDER BY next_due_date, id',
    [orgId],
  );
}

export async function updateScheduleOwner(db, scheduleId, ownerUserId) {
  await db.query('UPDATE schedules SET owner_user_id = $2 WHERE id = $1', [scheduleId, ownerUserId]);
}

export async function markScheduleEnded(db, scheduleId) {
  await db.query('UPDATE schedules SET ended = true WHERE id = $1', [scheduleId]);
}
