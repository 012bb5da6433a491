import { describeStopCause, isBlank, MINUTE_MS } from '@midrail/rules';
import { DateTime } from 'luxon';
import {
  enqueueAlertEmails,
  leaseAlertEmail,
  listDueAlertIds,
  updateAlertDelivery,
} from '../queries/alertEmails.js';
import { findStop } from '../queries/stops.js';

// Longer than the mailer's timeouts, so that a slow send is not repeated by another job.
const LEASE_MS = 3 * MINUTE_MS;
const RETRY_DELAY_PER_AGE = 0.1;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

function describeStopDetails(stop, timeZone) {
  const raisedAt = DateTime.fromJSDate(stop.raisedAt, { zone: timeZone, locale: 'en' });
  return [
    describeStopCause(stop).detail,
    !isBlank(stop.comment) && `Comment: ${stop.comment}`,
    `Work stopped at ${raisedAt.toFormat("HH:mm 'on' d MMMM yyyy")}, site time.`,
  ];
}

// Plain text only, so that nothing a user typed can be rendered as markup.
async function composeEmail({ pool, settings }, alert) {
  const stop = alert.stopId && (await findStop(pool, alert.stopId));
  const paragraphs = [
    alert.body,
    ...(stop ? describeStopDetails(stop, alert.timeZone) : []),
    alert.kind === 'escalation'
      ? `Open the console: ${settings.publicUrl}/console/`
      : 'Open Midrail on your phone for the details.',
  ];
  return {
    to: { name: alert.displayName, address: alert.email },
    subject: alert.title,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

function calculateRetryTime(alert, now) {
  const delayMs = Math.min((now - alert.createdAt) * RETRY_DELAY_PER_AGE, MAX_RETRY_DELAY_MS);
  return new Date(now.getTime() + delayMs);
}

/** E-mails an alert if it is due and no other job holds it. Throws on failure, so that the job is retried. */
export async function sendAlertEmail(context, alertId) {
  const { pool, mailer, clock } = context;
  const now = clock.now();
  const alert = await leaseAlertEmail(pool, alertId, { now, expiresAt: new Date(now.getTime() + LEASE_MS) });
  if (!alert) return;
  if (!alert.isRecipientActive) {
    await updateAlertDelivery(pool, alertId, { emailDueAt: null });
    return;
  }
  try {
    if (!mailer) throw new Error('SMTP_URL is not set');
    await mailer.sendMail(await composeEmail(context, alert));
  } catch (error) {
    const emailDueAt = calculateRetryTime(alert, clock.now());
    await updateAlertDelivery(pool, alertId, { emailDueAt, emailError: error.message });
    throw error;
  }
  await updateAlertDelivery(pool, alertId, { emailDueAt: null, emailedAt: clock.now() });
}

/**
 * Queues every e-mail that is due. On its own, graphile-worker backs off for up to six hours, and keeps
 * the job of a crashed server locked for four.
 */
export async function requeueAlertEmails({ pool, clock }) {
  await enqueueAlertEmails(pool, await listDueAlertIds(pool, clock.now()));
}
