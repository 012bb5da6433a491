import { queryRow } from '../database/rows.js';

export function insertSchedule(db, { orgId, jsaId, controlId, ownerUserId, recurrence, firstDueDate }) {
  return queryRow(
    db,
    `INSERT INTO schedules (org_id, jsa_id, control_id, owner_user_id, recurrence, first_due_date, next_due_date)
     VALUES ($1, $2, $3, $4, $5, $6, $6) RETURNING id`,
    [orgId, jsaId, controlId, ownerUserId, recurrence, firstDueDate],
  );
}
