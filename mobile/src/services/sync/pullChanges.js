import { getAccount } from '../../storage/accounts.js';
import { applyPull } from './applyPull.js';

/** Pulls the user's changes into SQLite in one transaction, and returns the reply. */
export async function pullChanges({ userId, database, backend, callWithToken, clock }) {
  const { pullStamp } = await database.read((sql) => getAccount(sql, userId));
  const pull = await callWithToken(
    (token) => backend.pullChanges(token, pullStamp),
    (reply) => reply.user?.id === userId,
  );

  await database.write(async (sql) => {
    // A sign-in during the request has applied a newer full pull, which this reply must not overwrite.
    const account = await getAccount(sql, userId);
    if (account.pullStamp === pullStamp) await applyPull(sql, pull, clock.now());
  });
  return pull;
}
