import { runTransaction } from '../database/transactions.js';
import { insertOrganisation } from '../queries/organisations.js';
import { findUser, insertUser } from '../queries/users.js';
import { logChange } from './changeLog.js';
import { describeUser, getUserSubject } from './users.js';

/** The actor that the change log names for a command run on the server. */
export function getCommandActor(orgId) {
  return { id: null, orgId, displayName: 'Server command' };
}

/** Creates an organisation with its first administrator, and returns that user. */
export function createOrganisation(context, { name, administrator }) {
  return runTransaction(context.pool, async (client) => {
    const now = context.clock.now();
    const orgId = await insertOrganisation(client, name, now);
    const fields = { role: 'worker', employment: 'staff', ...administrator, orgId, isAdmin: true };
    const user = await findUser(client, await insertUser(client, fields, now));
    await logChange(context, client, getCommandActor(orgId), {
      subject: getUserSubject(user),
      action: 'created',
      after: await describeUser(client, user),
    });
    return user;
  });
}
