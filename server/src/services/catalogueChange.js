import { runTransaction } from '../database/transactions.js';
import { advanceCatalogueStamp } from '../queries/organisations.js';

/**
 * Runs `operation(client, stamp)` under the stamp lock of the actor's organisation. The lock makes stamps
 * commit in order, so an incremental pull cannot miss a change. Write `stamp` to each changed row.
 */
export function changeCatalogue({ pool, clock }, actor, operation) {
  return runTransaction(pool, async (client) => {
    const stamp = await advanceCatalogueStamp(client, actor.orgId, clock.now());
    return operation(client, stamp);
  });
}
