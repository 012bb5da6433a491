import { runTransaction } from '../database/transactions.js';
import { insertOrganisation } from '../queries/organisations.js';
import { findUser, insertUser } from '../queries/users.js';

/** Creates an organisation with its first administrator, and returns that user. */
export function createOrganisation({ pool, clock }, { name, administrator }) {
  return runTransaction(pool, async (client) => {
    const now = clock.now();
    const orgId = await insertOrganisation(client, name, now);
    const user = { role: 'worker', employment: 'staff', ...administrator, orgId, isAdmin: true };
    return findUser(client, await insertUser(client, user, now));
  });
}
