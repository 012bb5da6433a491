import { DateTime } from 'luxon';
import { readSnapshot } from '../database/transactions.js';
import {
  countStops,
  countWeeklyResults,
  disableJit,
  listControlPerformance,
  measureTimeToSeen,
  summarizeMailFailures,
} from '../queries/overview.js';
import { searchStops } from '../queries/recordSearch.js';
import { listSchedules } from './schedules.js';
import { getChosenSite, listSites } from './sites.js';

const LISTED_STOP_COUNT = 5;

/** Splits the `days` that end with `today` at each Monday. Returns `{ from, to }` as inclusive dates. */
function listWeeks(today, days) {
  const weeks = [];
  let firstDay = today.minus({ days: days - 1 });
  while (firstDay <= today) {
    weeks.push({ from: firstDay.toISODate(), to: DateTime.min(firstDay.endOf('week'), today).toISODate() });
    firstDay = firstDay.plus({ weeks: 1 }).startOf('week');
  }
  return weeks;
}

async function addWeeklyResults(db, periods, weeks) {
  const totals = weeks.map((week) => ({ ...week, pass: 0, fail: 0, stopped: 0 }));
  for (const { weekIndex, result, checkCount } of await countWeeklyResults(db, periods)) {
    totals[weekIndex][result] = checkCount;
  }
  return totals;
}

/** Open stops and overdue schedules are as of now. The other figures cover the last `days`, in site time. */
export async function getOverview(context, actor, { days, siteId }) {
  const { pool, clock, mailer } = context;
  const sites = siteId ? [await getChosenSite(pool, actor, siteId)] : await listSites(context, actor);
  const schedules = (await listSchedules(context, actor)).filter(
    (entry) => !siteId || entry.siteId === siteId,
  );

  // Sites can be on different dates. The period ends on the latest, so that no record falls after it.
  const siteTimes = sites.map((site) => DateTime.fromJSDate(clock.now(), { zone: site.timeZone }));
  const [today = DateTime.fromJSDate(clock.now())] = siteTimes.sort(
    (left, right) => right.offset - left.offset,
  );
  const weeks = listWeeks(today, days);
  const periods = sites.map((site) => ({
    siteId: site.id,
    weekStarts: weeks.map((week) => DateTime.fromISO(week.from, { zone: site.timeZone }).toJSDate()),
  }));
  const openStopFilters = { orgId: actor.orgId, siteId, status: 'unresolved' };

  return readSnapshot(pool, async (client) => {
    await disableJit(client);
    return {
      from: weeks[0].from,
      openStops: {
        ...(await countStops(client, openStopFilters)),
        latest: await searchStops(client, openStopFilters, LISTED_STOP_COUNT),
      },
      overdueSchedules: schedules.filter((schedule) => schedule.status === 'overdue'),
      suspendedScheduleCount: schedules.filter((schedule) => schedule.status === 'suspended').length,
      weeks: await addWeeklyResults(client, periods, weeks),
      timeToSeen: await measureTimeToSeen(client, periods),
      controls: await listControlPerformance(client, periods),
      mail: { isConfigured: Boolean(mailer), ...(await summarizeMailFailures(client, actor.orgId)) },
    };
  });
}
