import { createTransport } from 'nodemailer';

// nodemailer's own timeouts run to ten minutes, which would hold a job slot and delay a shutdown.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

/** Returns a nodemailer transport, or null when no mail server is configured. */
export function createMailer({ smtpUrl, mailFrom }) {
  return smtpUrl ? createTransport({ url: smtpUrl, ...TIMEOUTS }, { from: mailFrom }) : null;
}
