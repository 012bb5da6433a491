import { getAccount, updateReconciledCheckCount } from '../../storage/accounts.js';
import { countSyncedChecks, insertDownloadedChecks } from '../../storage/checks.js';

const PAGE_SIZE = 200;

/** Downloads the user's checks from other phones, newest first, until it has as many as `pull` counted. */
export async function downloadHistory({ userId, database, backend, callWithToken }, { checkCount, user }) {
  const { reconciledCheckCount } = await database.read((sql) => getAccount(sql, userId));
  if (reconciledCheckCount === checkCount) return;

  const isComplete = async () =>
    (await database.read((sql) => countSyncedChecks(sql, userId, user.siteIds))) >= checkCount;
  let cursor;
  while (cursor !== null && !(await isComplete())) {
    const params = { cursor, limit: PAGE_SIZE };
    const { checks, nextCursor } = await callWithToken((token) => backend.listChecks(token, params));
    await database.write((sql) => insertDownloadedChecks(sql, userId, checks));
    cursor = nextCursor ?? null;
  }
  await database.write((sql) => updateReconciledCheckCount(sql, userId, checkCount), { isSilent: true });
}
