import { LIMITS } from '@midrail/rules';
import { readSnapshot } from '../database/transactions.js';
import { ForbiddenError } from '../errors.js';
import { countChecks, listStops } from '../queries/recordLists.js';
import { listSitePeople } from '../queries/users.js';
import { listCheckPage, listStopPage } from './recordLists.js';

/** Returns the last 30 days at the supervisor's sites. Unresolved stops come first and never age out. */
export function getTeamReview(
  { pool, clock },
  supervisor,
  { siteId, userId, result, cursor, stopCursor, limit },
) {
  if (siteId && !supervisor.siteIds.includes(siteId)) throw new ForbiddenError();
  const teamFilters = { siteIds: siteId ? [siteId] : supervisor.siteIds, userId };
  const receivedFrom = new Date(clock.now() - LIMITS.recentRecordMs);
  const recentFilters = { ...teamFilters, orgId: supervisor.orgId, receivedFrom };

  return readSnapshot(pool, async (client) => {
    const unresolvedStops = await listStops(client, { ...teamFilters, isResolved: false });
    const resolvedPage = await listStopPage(
      client,
      { ...recentFilters, isResolved: true },
      { cursor: stopCursor, limit },
    );
    const checkPage = await listCheckPage(client, { ...recentFilters, result }, { cursor, limit });
    return {
      checks: checkPage.items,
      nextCursor: checkPage.nextCursor,
      stopEvents: [...(stopCursor ? [] : unresolvedStops), ...resolvedPage.items],
      nextStopCursor: resolvedPage.nextCursor,
      people: await listSitePeople(client, supervisor.siteIds),
      counts: {
        checks: await countChecks(client, recentFilters),
        failed: await countChecks(client, { ...recentFilters, result: 'fail' }),
        stopped: await countChecks(client, { ...recentFilters, result: 'stopped' }),
        unresolvedStops: unresolvedStops.length,
      },
    };
  });
}
