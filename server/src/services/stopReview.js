import { runTransaction } from '../database/transactions.js';
import { insertStopAcknowledgement, insertStopResolution } from '../queries/stopReviews.js';
import { findStop } from '../queries/stops.js';
import { alertResolution } from './alerts.js';
import { getReadableStop } from './recordAccess.js';

/** Marks a stop as seen and, with `status`, as resolved. Each is written once: a repeat returns the stored stop. */
export async function reviewStop(context, supervisor, stopId, { status, supervisorNote }) {
  const { userId: raiserId } = await getReadableStop(context, supervisor, stopId);
  const fact = { stopId, userId: supervisor.id, now: context.clock.now() };
  const isOwnStop = raiserId === supervisor.id;

  return runTransaction(context.pool, async (client) => {
    if (!isOwnStop) await insertStopAcknowledgement(client, fact);
    const isNewlyResolved =
      status === 'resolved' && (await insertStopResolution(client, { ...fact, supervisorNote }));
    const stop = await findStop(client, stopId);
    if (isNewlyResolved && !isOwnStop) await alertResolution(context, client, stop);
    return stop;
  });
}
