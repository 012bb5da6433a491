import { IS_PHOTO_UNSENDABLE } from './photos.js';

const ITEM_COLUMNS = `
  id, kind, ref_id AS refId, check_id AS checkId, label, state, attempts, last_error AS lastError,
  next_attempt_at AS nextAttemptAt, completed_at AS completedAt`;

// A failed item waits for Retry, unless it is a stop or its user has signed out and cannot tap Retry.
const IS_AUTOMATIC = `state <> 'done' AND (state <> 'failed' OR kind = 'stopEvent'
  OR user_id IN (SELECT user_id FROM accounts WHERE status = 'draining'))`;

// ?2 is nowMs and ?3 is latestMs. A wait ends after latestMs only if the clock has been set back, so it is over.
const IS_BACKING_OFF = 'coalesce(next_attempt_at > ?2 AND next_attempt_at <= ?3, false)';

const IS_WAITING_FOR_DEPENDENCY = `(kind = 'check' AND EXISTS (
  SELECT 1 FROM sync_items dependency
  WHERE dependency.check_id = sync_items.check_id AND dependency.kind <> 'check' AND dependency.state <> 'done'))`;

const BELONGS_TO_STOPPED_CHECK = `EXISTS (
  SELECT 1 FROM sync_items stop WHERE stop.check_id = sync_items.check_id AND stop.kind = 'stopEvent')`;

// A record can name a photo that is lost or that another phone took. This phone has nothing to send for those.
const INSERT_ITEM = `
  INSERT INTO sync_items (user_id, kind, ref_id, check_id, label) SELECT ?1, ?2, ?3, ?4, ?5
  WHERE ?2 <> 'photo' OR EXISTS (SELECT 1 FROM photos WHERE id = ?3 AND upload_state = 'pending')`;

/** Queues an item unless `refId` has been queued before. */
export function enqueueItemOnce(sql, userId, { kind, refId, checkId, label }) {
  return sql.run(`${INSERT_ITEM} ON CONFLICT (ref_id) DO NOTHING`, [userId, kind, refId, checkId, label]);
}

/** Queues an item, again if need be. Leaving 'sending' makes the upload in flight unable to complete it. */
export function enqueueItem(sql, userId, { kind, refId, checkId, label }) {
  return sql.run(
    `${INSERT_ITEM} ON CONFLICT (ref_id) DO UPDATE
     SET state = 'queued', next_attempt_at = NULL, completed_at = NULL, attempts = iif(state = 'done', 0, attempts)`,
    [userId, kind, refId, checkId, label],
  );
}

/** Lists `{ kind, dueCount, nextAttemptAt }` for each kind that has items to send without a tap. */
export function summarizeAutomaticItems(sql, userId, { nowMs, latestMs }) {
  return sql.getRows(
    `SELECT kind, count(*) FILTER (WHERE NOT ${IS_BACKING_OFF}) AS dueCount,
       min(next_attempt_at) FILTER (WHERE ${IS_BACKING_OFF}) AS nextAttemptAt
     FROM sync_items WHERE user_id = ?1 AND ${IS_AUTOMATIC} GROUP BY kind ORDER BY kind = 'stopEvent' DESC`,
    [userId, nowMs, latestMs],
  );
}

/** Marks up to `limit` due items of `kind` as sending, and returns them. */
export function claimDueItems(sql, userId, { kind, limit, excludedIds, nowMs, latestMs }) {
  const priority = kind === 'photo' ? `${BELONGS_TO_STOPPED_CHECK} DESC, id` : 'id';
  return sql.runReturning(
    `UPDATE sync_items SET state = 'sending', next_attempt_at = NULL WHERE id IN (
       SELECT id FROM sync_items
       WHERE user_id = ?1 AND kind = ?4 AND ${IS_AUTOMATIC} AND NOT ${IS_BACKING_OFF}
         AND id NOT IN (SELECT value FROM json_each(?5)) AND NOT ${IS_WAITING_FOR_DEPENDENCY}
       ORDER BY ${priority} LIMIT ?6)
     RETURNING ${ITEM_COLUMNS}`,
    [userId, nowMs, latestMs, kind, JSON.stringify(excludedIds), limit],
  );
}

export function completeItem(sql, itemId, nowMs) {
  return sql.run(
    "UPDATE sync_items SET state = 'done', last_error = NULL, completed_at = ? WHERE id = ? AND state = 'sending'",
    [nowMs, itemId],
  );
}

export function rescheduleItem(sql, itemId, { state, attempts, lastError, nextAttemptAt }) {
  return sql.run(
    `UPDATE sync_items SET state = ?, attempts = ?, last_error = ?, next_attempt_at = ?
     WHERE id = ? AND state = 'sending'`,
    [state, attempts, lastError, nextAttemptAt, itemId],
  );
}

export function deleteItem(sql, refId) {
  return sql.run('DELETE FROM sync_items WHERE ref_id = ?', [refId]);
}

/** Requeues interrupted uploads, and ends the backoff of stops. */
export function requeueItemsAtLaunch(sql) {
  return sql.run(
    `UPDATE sync_items SET state = iif(state = 'sending', 'queued', state), next_attempt_at = NULL
     WHERE state <> 'done' AND (state = 'sending' OR kind = 'stopEvent')`,
  );
}

export function makeStopsDue(sql, userId) {
  return sql.run(
    "UPDATE sync_items SET next_attempt_at = NULL WHERE user_id = ? AND state <> 'done' AND kind = 'stopEvent'",
    [userId],
  );
}

export function resetUnsentItems(sql, userId) {
  return sql.run(
    `UPDATE sync_items SET state = 'queued', attempts = iif(state = 'failed', 0, attempts), next_attempt_at = NULL
     WHERE user_id = ? AND state IN ('queued', 'failed')`,
    [userId],
  );
}

export function countUnsentItems(sql, userId) {
  return sql.getRow(
    `SELECT count(*) AS unsentCount, count(*) FILTER (WHERE state = 'failed') AS failedCount
     FROM sync_items WHERE user_id = ? AND state <> 'done'`,
    [userId],
  );
}

export async function countUnsentRecords(sql, refIds) {
  const { unsentCount } = await sql.getRow(
    `SELECT count(*) AS unsentCount FROM sync_items
     WHERE ref_id IN (SELECT value FROM json_each(?)) AND state <> 'done'`,
    [JSON.stringify(refIds)],
  );
  return unsentCount;
}

/** Lists unsent items, stops first. `canSkip` marks a photo whose file is gone or was refused. */
export function listUnsentItems(sql, userId) {
  return sql.getRows(
    `SELECT ${ITEM_COLUMNS}, ${IS_WAITING_FOR_DEPENDENCY} AS isWaitingForDependency,
       EXISTS (SELECT 1 FROM photos WHERE id = ref_id AND ${IS_PHOTO_UNSENDABLE}) AS canSkip
     FROM sync_items WHERE user_id = ? AND state <> 'done' ORDER BY kind = 'stopEvent' DESC, id`,
    [userId],
  );
}

export function listCompletedItems(sql, userId, limit) {
  return sql.getRows(
    `SELECT ${ITEM_COLUMNS} FROM sync_items WHERE user_id = ? AND state = 'done' ORDER BY id DESC LIMIT ?`,
    [userId, limit],
  );
}
