import { describeRecordSubject, describeStopCause, LIMITS, MINUTE_MS } from '@midrail/rules';
import { runTransaction } from '../database/transactions.js';
import { enqueueAlertEmails } from '../queries/alertEmails.js';
import { insertAlerts, listAdministrators, listAlertRecipients } from '../queries/alerts.js';
import { listStopsToEscalate } from '../queries/stopReviews.js';
import { listCheckStops } from '../queries/stops.js';

// Each function takes the `client` of the transaction that stores the record, so that both commit or neither.

async function createAlerts({ clock, mailer }, client, { recipients, record, heading, ...alert }) {
  const now = clock.now();
  const alertIds = await insertAlerts(
    client,
    recipients.map((recipient) => recipient.id),
    {
      ...alert,
      orgId: record.orgId,
      siteId: record.siteId,
      title: `${heading}: ${describeRecordSubject(record)}`,
      createdAt: now,
      emailDueAt: mailer ? now : null,
    },
  );
  if (mailer) await enqueueAlertEmails(client, alertIds);
}

function describeStop(stop) {
  const { heading, title } = describeStopCause(stop);
  return `${stop.userName} stopped work at ${stop.siteName}. ${heading}: ${title}`;
}

async function escalateStop(context, client, stop, reason) {
  await createAlerts(context, client, {
    recipients: await listAdministrators(client, stop.orgId),
    record: stop,
    kind: 'escalation',
    stopId: stop.id,
    heading: 'Stop needs a supervisor',
    body: `${reason} ${describeStop(stop)}`,
  });
}

export async function alertStop(context, client, stop) {
  const recipients = await listAlertRecipients(client, stop, [stop.controlId]);
  await createAlerts(context, client, {
    recipients,
    record: stop,
    kind: 'stop',
    stopId: stop.id,
    heading: 'Work stopped',
    body: describeStop(stop),
  });
  if (!recipients.some(({ role }) => role === 'supervisor')) {
    await escalateStop(context, client, stop, 'The site has no other supervisor to tell.');
  }
}

export function alertResolution(context, client, stop) {
  return createAlerts(context, client, {
    recipients: [{ id: stop.userId }],
    record: stop,
    kind: 'resolution',
    stopId: stop.id,
    heading: 'Stop resolved',
    body: `${stop.resolvedByName}: ${stop.supervisorNote}`,
  });
}

/** Alerts on those of the check's `failedControls` that no stop has already reported. */
export async function alertCriticalFailure(context, client, check, failedControls) {
  const stops = await listCheckStops(client, { ...check, followsStopIds: [] });
  const controls = [...new Set(failedControls)].filter(
    ({ id }) => !stops.some((stop) => stop.controlId === id),
  );
  if (controls.length === 0) return;

  const descriptions = controls.map((control) => control.description).join('; ');
  await createAlerts(context, client, {
    recipients: await listAlertRecipients(
      client,
      check,
      controls.map((control) => control.id),
    ),
    record: check,
    kind: 'criticalFailure',
    checkId: check.id,
    heading: 'Critical control failed',
    body: `${check.userName} reported this at ${check.siteName} without stopping work: ${descriptions}`,
  });
}

export async function escalateUnseenStops(context) {
  const reason = `No supervisor has seen this in ${LIMITS.stopEscalationMs / MINUTE_MS} minutes.`;
  const receivedBefore = new Date(context.clock.now() - LIMITS.stopEscalationMs);
  for (const stop of await listStopsToEscalate(context.pool, receivedBefore)) {
    await runTransaction(context.pool, (client) => escalateStop(context, client, stop, reason));
  }
}
