import { getAccount, updateReconciledCheckCount } from '../../storage/accounts.js';
import { countSyncedChecks, insertDownloadedChecks } from '../../storage/checks.js';
import { countUnsentRecords } from '../../storage/syncItems.js';

const PAGE_SIZE = 200;

/** Downloads the user's checks from other phones, newest first, until it has as many as `pull` counted. */
export async function downloadHistory({ userId, database, backend, callWithToken }, pull) {
  const { checkCount, user } = pull;
  const { reconciledCheckCount } = await database.read((sql) => getAccount(sql, userId));
  if (reconciledCheckCount === checkCount) return;

  const listedCheckIds = [];
  // The server also counts a check whose reply was dropped, which this phone still holds as unsent.
  const countKnownChecks = async (sql) =>
    (await countSyncedChecks(sql, userId, user.siteIds)) + (await countUnsentRecords(sql, listedCheckIds));

  let cursor;
  while (cursor !== null && (await database.read(countKnownChecks)) < checkCount) {
    const params = { cursor, limit: PAGE_SIZE };
    const { checks, nextCursor } = await callWithToken(
      (token) => backend.listChecks(token, params),
      (reply) => Array.isArray(reply.checks),
    );
    await database.write((sql) => insertDownloadedChecks(sql, userId, checks));
    listedCheckIds.push(...checks.map((check) => check.id));
    cursor = nextCursor ?? null;
  }
  await database.write((sql) => updateReconciledCheckCount(sql, pull), { isSilent: true });
}
