import { ForbiddenError } from '../errors.js';
import { findOrganisation } from '../queries/organisations.js';
import { findUser } from '../queries/users.js';
import { verifyCredentials } from './credentials.js';
import { createVerifiedSession } from './sessions.js';

export function assertAdministrator(user) {
  if (!user.isAdmin)
    throw new ForbiddenError('The console is for administrators. Use the Midrail phone app.');
}

/** Returns a console session's token. */
export async function signInToConsole(context, credentials) {
  const account = await verifyCredentials(context, credentials);
  assertAdministrator(await findUser(context.pool, account.id));
  return createVerifiedSession(context, account, 'console');
}

export async function describeConsoleSession({ pool }, user) {
  return { user, organisation: await findOrganisation(pool, user.orgId) };
}
