import { updateAccountFromPull } from '../../storage/accounts.js';
import { writeCatalogueChanges } from '../../storage/catalogueWrites.js';
import { writePulledLists } from '../../storage/pulledLists.js';
import { upsertServerStops } from '../../storage/stops.js';

/** Writes a pull reply inside the caller's transaction. Drafts and the queue are not touched. */
export async function applyPull(sql, pull, nowMs) {
  const userId = pull.user.id;
  await updateAccountFromPull(sql, pull, nowMs);
  await writeCatalogueChanges(sql, userId, pull);
  await upsertServerStops(sql, userId, pull.stopEvents);
  const { schedules, alerts, stopNotices } = pull;
  await writePulledLists(sql, userId, { schedules, alerts, stopNotices });
}
