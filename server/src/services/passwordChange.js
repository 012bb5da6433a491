import { InvalidCredentialsError } from '../errors.js';
import { deleteUserSessions } from '../queries/sessions.js';
import { updatePasswordHash } from '../queries/users.js';
import { createFieldError } from '../validation.js';
import { runWithCurrentCredentials, verifyCredentials } from './credentials.js';
import { hashPassword } from './passwordHashes.js';
import { hashToken } from './sessions.js';

/** Sets a new password and ends every session of the user but that of `token`. */
export async function changePassword(context, user, { currentPassword, newPassword, token, ipAddress }) {
  try {
    const account = await verifyCredentials(context, {
      email: user.email,
      password: currentPassword,
      ipAddress,
    });
    const passwordHash = await hashPassword(newPassword);
    await runWithCurrentCredentials(context, account, async (client) => {
      await updatePasswordHash(client, user.id, passwordHash);
      await deleteUserSessions(client, user.id, hashToken(token));
    });
  } catch (error) {
    if (!(error instanceof InvalidCredentialsError)) throw error;
    // Not a 401, which a phone takes to mean that its session has ended.
    throw createFieldError('currentPassword', 'That is not your current password.');
  }
}
