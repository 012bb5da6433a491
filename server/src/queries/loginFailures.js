import { queryRow } from '../database/rows.js';

export async function countLoginFailures(db, { email, ipAddress, windowStart }) {
  const { failureCount } = await queryRow(
    db,
    `SELECT count(*)::int AS failure_count FROM login_failures
     WHERE email = $1 AND ip_address = $2 AND failed_at > $3`,
    [email, ipAddress, windowStart],
  );
  return failureCount;
}

/** Records a failure and prunes those before `windowStart`. */
export async function insertLoginFailure(db, { email, ipAddress, now, windowStart }) {
  await db.query(
    `WITH pruned AS (DELETE FROM login_failures WHERE failed_at <= $4)
     INSERT INTO login_failures (email, ip_address, failed_at) VALUES ($1, $2, $3)`,
    [email, ipAddress, now, windowStart],
  );
}
