import { runTransaction } from '../database/transactions.js';
import { InvalidCredentialsError } from '../errors.js';
import { deleteUserSessions } from '../queries/sessions.js';
import { updatePasswordHash } from '../queries/users.js';
import { createFieldError } from '../validation.js';
import { verifyCredentials } from './credentials.js';
import { hashPassword } from './passwordHashes.js';
import { hashToken } from './sessions.js';

/** Sets a new password and ends every session of the user but that of `token`. */
export async function changePassword(context, user, { currentPassword, newPassword, token, ipAddress }) {
  await verifyCredentials(context, { email: user.email, password: currentPassword, ipAddress }).catch(
    (error) => {
      // Not a 401, which a phone takes to mean that its session has ended.
      if (error instanceof InvalidCredentialsError) {
        throw createFieldError('currentPassword', 'That is not your current password.');
      }
      throw error;
    },
  );
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context.pool, async (client) => {
    await updatePasswordHash(client, user.id, passwordHash);
    await deleteUserSessions(client, user.id, hashToken(token));
  });
}
