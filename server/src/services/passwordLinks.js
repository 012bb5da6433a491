import { DAY_MS } from '@midrail/rules';
import { PASSWORD_LINK_DAYS } from '@midrail/rules/src/schemas/passwordLinks.js';
import { runTransaction } from '../database/transactions.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { findPasswordLinkUser, upsertPasswordLink } from '../queries/passwordLinks.js';
import { deleteUserSessions } from '../queries/sessions.js';
import { updatePasswordHash } from '../queries/users.js';
import { logChange } from './changeLog.js';
import { hashPassword } from './passwordHashes.js';
import { generateToken, hashToken } from './sessions.js';
import { getUser, getUserSubject } from './users.js';

/** Replaces the user's link and returns its URL. The token is in the fragment, which no server logs. */
export async function createPasswordLink(context, actor, user) {
  const token = generateToken();
  const expiresAt = new Date(context.clock.now().getTime() + PASSWORD_LINK_DAYS * DAY_MS);
  await runTransaction(context.pool, async (client) => {
    await upsertPasswordLink(client, { userId: user.id, tokenHash: hashToken(token), expiresAt });
    await logChange(context, client, actor, { subject: getUserSubject(user), action: 'passwordLinkIssued' });
  });
  return `${context.settings.publicUrl}/console/set-password#${token}`;
}

// Sent at once and not as a job, because a job's payload would store the token unhashed.
async function sendLinkEmail({ mailer, logger }, { actor, user, url }) {
  if (!mailer) return 'notConfigured';
  const paragraphs = [
    `Hello ${user.displayName},`,
    `${actor.displayName} has sent you this link to set your Midrail password:`,
    url,
    `It works once, for ${PASSWORD_LINK_DAYS} days. Afterwards, sign in as ${user.email}.`,
  ];
  try {
    await mailer.sendMail({
      to: { name: user.displayName, address: user.email },
      subject: 'Set your Midrail password',
      text: paragraphs.join('\n\n'),
    });
    return 'sent';
  } catch (error) {
    logger.warn({ code: error.code }, 'Password link e-mail failed');
    return 'failed';
  }
}

/** Returns `{ url, emailStatus }`, where the status is 'sent', 'failed' or 'notConfigured'. */
export async function issuePasswordLink(context, actor, userId) {
  const user = await getUser(context.pool, actor, userId);
  if (!user.active) throw new ConflictError('Reactivate this person first.');
  const url = await createPasswordLink(context, actor, user);
  return { url, emailStatus: await sendLinkEmail(context, { actor, user, url }) };
}

async function getLinkUser(db, clock, token) {
  const user = await findPasswordLinkUser(db, hashToken(token), clock.now());
  if (!user)
    throw new NotFoundError('This link has expired or has been used. Ask your administrator for a new one.');
  return user;
}

export async function inspectPasswordLink({ pool, clock }, token) {
  const { displayName, email, isAdmin } = await getLinkUser(pool, clock, token);
  return { displayName, email, isAdmin };
}

/** Sets the password, uses up the link and ends all of the user's sessions. */
export async function redeemPasswordLink(context, { token, newPassword }) {
  // Checked before hashing, so that a request without a valid link costs no bcrypt time.
  await inspectPasswordLink(context, token);
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context.pool, async (client) => {
    const user = await getLinkUser(client, context.clock, token);
    await updatePasswordHash(client, user.id, passwordHash);
    await deleteUserSessions(client, user.id, null);
    await logChange(context, client, user, { subject: getUserSubject(user), action: 'passwordSet' });
  });
}
