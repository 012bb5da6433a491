import { queryRow, queryRows } from '../database/rows.js';

/** Locks the schedule if `userId` owns it and it is on `jsaId`. Returns whether it did. */
export async function lockSchedule(client, { scheduleId, userId, jsaId }) {
  const { rowCount } = await client.query(
    'SELECT FROM schedules WHERE id = $1 AND owner_user_id = $2 AND jsa_id = $3 FOR NO KEY UPDATE',
    [scheduleId, userId, jsaId],
  );
  return rowCount > 0;
}

export function findSchedule(db, scheduleId) {
  return queryRow(db, 'SELECT * FROM schedule_records WHERE id = $1', [scheduleId]);
}

export async function listScheduleCompletions(db, scheduleId) {
  const { rows } = await db.query('SELECT schedule_completion FROM checks WHERE schedule_id = $1', [
    scheduleId,
  ]);
  return rows.map((row) => row.schedule_completion);
}

export async function saveScheduleProgress(db, scheduleId, { nextIndex, nextDueDate, missedCount }) {
  await db.query(
    'UPDATE schedules SET next_index = $2, next_due_date = $3, missed_count = $4 WHERE id = $1',
    [scheduleId, nextIndex, nextDueDate, missedCount],
  );
}

/**
 * Lists the user's running schedules. `latestResults` holds the control's newest `resultCount` outcomes from
 * anyone's checks. A stop counts as a failure, unless its own check already does.
 */
export function listOwnedSchedules(db, userId, resultCount) {
  return queryRows(
    db,
    `SELECT s.id, s.jsa_id, s.jsa_title, s.site_id, s.site_name, s.control_id, s.control_description,
       s.owner_user_id, s.recurrence, s.first_due_date, s.time_zone, s.next_index, s.missed_count,
       ARRAY(
         SELECT outcome FROM (
           (SELECT get_work_time(submitted_at, received_at, clock_flagged) AS work_time,
              CASE WHEN s.control_id = ANY (failed_control_ids) THEN 'fail'
                WHEN s.control_id = ANY (skipped_control_ids) THEN 'na' ELSE 'pass' END AS outcome
            FROM checks WHERE jsa_id = s.jsa_id
              AND s.control_id = ANY (verified_control_ids || failed_control_ids || skipped_control_ids)
            ORDER BY work_time DESC LIMIT $2)
           UNION ALL
           (SELECT get_work_time(raised_at, received_at, clock_flagged) AS work_time, 'fail' FROM stop_events e
            WHERE control_id = s.control_id AND jsa_id = s.jsa_id AND NOT EXISTS (
              SELECT FROM checks
              WHERE id = e.check_id AND user_id = e.user_id AND e.control_id = ANY (failed_control_ids))
            ORDER BY work_time DESC LIMIT $2)
         ) outcomes ORDER BY work_time DESC LIMIT $2
       ) AS latest_results,
       (SELECT get_work_time(submitted_at, received_at, clock_flagged) AS work_time FROM checks
        WHERE jsa_id = s.jsa_id AND s.control_id = ANY (verified_control_ids)
        ORDER BY work_time DESC LIMIT 1) AS last_verified_at
     FROM schedule_records s
     WHERE s.owner_user_id = $1 AND NOT s.ended AND s.suspension_reason IS NULL
     ORDER BY s.next_due_date, s.id`,
    [userId, resultCount],
  );
}
