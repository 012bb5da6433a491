/** Lists the times of the failures after `windowStart`, newest first. */
export async function listLoginFailureTimes(db, { email, ipAddress, windowStart }) {
  const { rows } = await db.query(
    `SELECT failed_at FROM login_failures
     WHERE email = $1 AND ip_address = $2 AND failed_at > $3 ORDER BY failed_at DESC`,
    [email, ipAddress, windowStart],
  );
  return rows.map((row) => row.failed_at);
}

/** Records a failure and prunes those before `windowStart`. */
export async function insertLoginFailure(db, { email, ipAddress, now, windowStart }) {
  await db.query(
    `WITH pruned AS (DELETE FROM login_failures WHERE failed_at <= $4)
     INSERT INTO login_failures (email, ip_address, failed_at) VALUES ($1, $2, $3)`,
    [email, ipAddress, now, windowStart],
  );
}
