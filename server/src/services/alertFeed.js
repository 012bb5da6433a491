import { describeStopCause } from '@midrail/rules';
import { listRecentAlerts, updateAlertsAsRead } from '../queries/alerts.js';
import { listStops } from '../queries/recordLists.js';
import { filterReadableStops } from './recordAccess.js';

const MAX_ALERT_COUNT = 50;

/** Lists recent alerts. Each embeds its `stop` if the user may read it, so that it opens offline. */
export async function listUserAlerts(db, user, since) {
  const alerts = await listRecentAlerts(db, user, { since, limit: MAX_ALERT_COUNT });
  if (alerts.length === 0) return [];
  const stops = await listStops(db, { ids: alerts.map((alert) => alert.stopId) });
  const readableStops = await filterReadableStops(db, user, stops);
  const stopsById = new Map(readableStops.map((stop) => [stop.id, stop]));
  return alerts.map((alert) => ({ ...alert, stop: stopsById.get(alert.stopId) ?? null }));
}

/** Lists other people's unresolved stops at the user's sites, without names or evidence. */
export async function listStopNotices(db, user) {
  const stops = await listStops(db, { siteIds: user.siteIds, isResolved: false });
  return stops
    .filter((stop) => stop.userId !== user.id)
    .map((stop) => {
      const { id, siteId, jsaId, jsaTitle, assetId, assetName, status, raisedAt } = stop;
      return {
        id,
        siteId,
        jsaId,
        jsaTitle,
        assetId,
        assetName,
        status,
        raisedAt,
        cause: describeStopCause(stop).title,
      };
    });
}

export function markAlertsRead({ pool }, user, alertIds) {
  return updateAlertsAsRead(pool, user.id, alertIds);
}
