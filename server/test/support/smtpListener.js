import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const MAIL_FROM = 'alerts@midrail.test';

/**
 * Starts an SMTP server on loopback that collects parsed `messages`. Set `isDown` to refuse connections.
 * `holdReplies()` delays the acceptance of messages until the function that it returns is called.
 */
export async function startSmtpListener() {
  let replyGate = null;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, callback) {
      callback(listener.isDown ? Object.assign(new Error('Service down'), { responseCode: 421 }) : null);
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      listener.messages.push({ ...(await simpleParser(stream)), recipients });
      await replyGate;
      callback();
    },
  });
  // A killed server process resets its connection.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  const listener = {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages: [],
    isDown: false,
    listMessagesTo: ({ email }) => listener.messages.filter(({ recipients }) => recipients.includes(email)),
    holdReplies() {
      let releaseReplies;
      replyGate = new Promise((resolve) => (releaseReplies = resolve));
      return releaseReplies;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
  return listener;
}
