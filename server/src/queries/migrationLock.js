/** Waits for any other server's migration. The lock is held until the connection of `client` closes. */
export async function acquireMigrationLock(client) {
  await client.query(`SELECT pg_advisory_lock(hashtext('midrail migrations'))`);
}
