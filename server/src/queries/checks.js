import { queryRow, queryRows } from '../database/rows.js';

/** The API's fields of a check, selected from the check_records view. */
export const CHECK_COLUMNS = `
  id, org_id, site_id, user_id, jsa_id, jsa_version, asset_id, schedule_id, schedule_due_at, 'synced' AS state,
  started_at, submitted_at, received_at, received_at AS updated_at, clock_flagged, lat, lng, location_missing,
  result, counts, follows_stop_ids, lost_photo_ids, jsa_title, site_name, asset_name, user_name`;

/** Inserts the check in $1 and, if it is new, the answers in $2. A statement continues with a SELECT. */
export const WITH_NEW_CHECK = `
  WITH new_check AS (
    INSERT INTO checks (id, org_id, site_id, user_id, jsa_id, jsa_version, asset_id, schedule_id, schedule_due_at,
      started_at, submitted_at, received_at, clock_flagged, lat, lng, answers_result, counts,
      follows_stop_ids, lost_photo_ids, schedule_completion, verified_control_ids, failed_control_ids,
      skipped_control_ids)
    SELECT * FROM json_to_record($1) AS input (id uuid, "orgId" uuid, "siteId" uuid, "userId" uuid, "jsaId" uuid,
      "jsaVersion" int, "assetId" uuid, "scheduleId" uuid, "scheduleDueAt" timestamptz, "startedAt" timestamptz,
      "submittedAt" timestamptz, "receivedAt" timestamptz, "clockFlagged" boolean, lat float8, lng float8,
      "answersResult" text, counts jsonb, "followsStopIds" uuid[], "lostPhotoIds" uuid[],
      "scheduleCompletion" jsonb, "verifiedControlIds" uuid[], "failedControlIds" uuid[],
      "skippedControlIds" uuid[])
    ON CONFLICT (id) DO NOTHING RETURNING id
  ), new_answers AS (
    INSERT INTO answers (check_id, id, question_id, question_index, control_id, value, outcome, comment,
      photo_ids, answered_at, changes)
    SELECT new_check.id, input.*
    FROM new_check, json_to_recordset($2) AS input (id uuid, "questionId" uuid, index int,
      "controlId" uuid, value text, outcome text, comment text, "photoIds" uuid[], "answeredAt" timestamptz,
      changes jsonb)
  )`;

const INSERT_CHECK = `${WITH_NEW_CHECK}
  SELECT ${CHECK_COLUMNS} FROM read_new_check_record((SELECT id FROM new_check))`;

/** Inserts a check and its answers in one statement. Returns the check, or null when its id already exists. */
export function insertCheck(db, check, answers) {
  const values = [JSON.stringify(check), JSON.stringify(answers)];
  return queryRow(db, { name: 'insertCheck', text: INSERT_CHECK }, values);
}

export function findCheck(db, checkId) {
  const text = `SELECT ${CHECK_COLUMNS} FROM check_records WHERE id = $1`;
  return queryRow(db, { name: 'findCheck', text }, [checkId]);
}

export function listAnswers(db, checkId) {
  const text = `
    SELECT id, check_id, question_id, value, comment, photo_ids, answered_at, changes
    FROM answers WHERE check_id = $1 ORDER BY question_index`;
  return queryRows(db, { name: 'listAnswers', text }, [checkId]);
}
