const SELECT_ACCOUNTS = `
  SELECT user_id AS userId, status, last_authenticated_at AS lastAuthenticatedAt, last_synced_at AS lastSyncedAt,
    pull_stamp AS pullStamp, reconciled_check_count AS reconciledCheckCount, document
  FROM accounts`;

/** `document` holds the account's `user` and `sites`. */
async function selectAccounts(sql, condition, params) {
  const rows = await sql.getRows(`${SELECT_ACCOUNTS} WHERE ${condition}`, params);
  return rows.map(({ document, ...account }) => ({ ...account, ...JSON.parse(document) }));
}

export async function getAccount(sql, userId) {
  const [account] = await selectAccounts(sql, 'user_id = ?', [userId]);
  return account;
}

/** Lists the signed-in account ('active') and signed-out ones that still hold a token ('draining'). */
export function listAccountsWithToken(sql) {
  return selectAccounts(sql, "status <> 'inactive'", []);
}

export async function hasAccounts(sql) {
  return (await sql.getRow('SELECT 1 FROM accounts LIMIT 1')) !== null;
}

export async function activateAccount(sql, userId, nowMs) {
  await sql.run("UPDATE accounts SET status = 'draining' WHERE status = 'active'");
  await sql.run(
    `INSERT INTO accounts (user_id, status, last_authenticated_at) VALUES (?1, 'active', ?2)
     ON CONFLICT (user_id) DO UPDATE SET status = 'active', last_authenticated_at = ?2`,
    [userId, nowMs],
  );
}

export function updateAccountStatus(sql, userId, status) {
  return sql.run('UPDATE accounts SET status = ? WHERE user_id = ?', [status, userId]);
}

export function updateLastAuthenticatedAt(sql, userId, nowMs) {
  return sql.run('UPDATE accounts SET last_authenticated_at = ? WHERE user_id = ?', [nowMs, userId]);
}

export function updateAccountFromPull(sql, { user, sites, updatedAt, isFull }, nowMs) {
  return sql.run(
    `UPDATE accounts SET document = ?, pull_stamp = ?, last_synced_at = ?,
       reconciled_check_count = iif(?, NULL, reconciled_check_count)
     WHERE user_id = ?`,
    [JSON.stringify({ user, sites }), updatedAt, nowMs, Number(isFull), user.id],
  );
}

/** Does nothing once a later pull has been applied, because its count may cover other sites. */
export function updateReconciledCheckCount(sql, { user, checkCount, updatedAt }) {
  return sql.run('UPDATE accounts SET reconciled_check_count = ? WHERE user_id = ? AND pull_stamp = ?', [
    checkCount,
    user.id,
    updatedAt,
  ]);
}
