import { describeStopCause, isBlank } from '@midrail/rules';
import { DateTime } from 'luxon';
import { findUnsentAlert, updateAlertDelivery } from '../queries/alerts.js';
import { findStop } from '../queries/stops.js';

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

/** E-mails an alert unless that has been done. Throws on failure, so that the job is retried. */
export async function sendAlertEmail(context, alertId) {
  const { pool, mailer, clock } = context;
  const alert = await findUnsentAlert(pool, alertId);
  if (!alert) {
    // Clears the error of an alert whose recipient has since been deactivated.
    await updateAlertDelivery(pool, alertId, {});
    return;
  }
  try {
    if (!mailer) throw new Error('SMTP_URL is not set');
    await mailer.sendMail(await composeEmail(context, alert));
  } catch (error) {
    await updateAlertDelivery(pool, alertId, { emailError: error.message });
    throw error;
  }
  await updateAlertDelivery(pool, alertId, { emailedAt: clock.now() });
}
