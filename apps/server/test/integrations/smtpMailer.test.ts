import { DEFAULT_CITY_CONFIG } from '@civic/contract';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildResetMail } from '../../src/features/accounts/resetMail';
import { createSmtpMailer } from '../../src/integrations/mailer';

const recipient = { email: 'lakshmi@example.org', username: 'lakshmi', language: 'te' };
const message = buildResetMail(DEFAULT_CITY_CONFIG, recipient, '01234567');

/** `credentials` precedes the host in the mailer's URL. The other options are smtp-server's. */
async function startSmtpServer({ credentials = 'city:p%40ss@', ...options } = {}) {
  const receivedMails = [];
  const smtpServer = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) => callback(null, { user: { username, password } }),
    async onData(stream, { envelope, user, secure }, callback) {
      receivedMails.push({ ...(await simpleParser(stream)), envelope, user, secure });
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  const origin = `${options.secure ? 'smtps' : 'smtp'}://${credentials}127.0.0.1:${listener.address().port}`;
  // smtp-server's default certificate is self-signed.
  const smtpUrl = `${origin}?tls.rejectUnauthorized=false`;
  return { mailer: createSmtpMailer({ smtpUrl, senderAddress: 'no-reply@example.org' }), receivedMails };
}

test('delivers a Telugu message unchanged', async () => {
  const { mailer, receivedMails } = await startSmtpServer();

  await mailer.sendMail(message);

  expect(receivedMails).toMatchObject([{ subject: message.subject, text: message.text }]);
});

test('sends from the configured address to the one recipient', async () => {
  const { mailer, receivedMails } = await startSmtpServer();

  await mailer.sendMail(message);

  expect(receivedMails[0].envelope).toMatchObject({
    mailFrom: { address: 'no-reply@example.org' },
    rcptTo: [{ address: recipient.email }],
  });
});

test.each([
  { encryption: 'STARTTLS', secure: false },
  { encryption: 'implicit TLS', secure: true },
])('authenticates with the credentials in the URL over $encryption', async ({ secure }) => {
  const { mailer, receivedMails } = await startSmtpServer({ secure });

  await mailer.sendMail(message);

  expect(receivedMails).toMatchObject([{ secure: true, user: { username: 'city', password: 'p@ss' } }]);
});

test('does not send the password to a server that offers no TLS', async () => {
  const onAuth = vi.fn(({ username }, _session, callback) => callback(null, { user: username }));
  const { mailer } = await startSmtpServer({ disabledCommands: ['STARTTLS'], onAuth });

  await expect(mailer.sendMail(message)).rejects.toThrow('code=ETLS');
  expect(onAuth).not.toHaveBeenCalled();
});

test('delivers to a relay without TLS if the URL has no password', async () => {
  const relayOptions = { credentials: '', authOptional: true, disabledCommands: ['STARTTLS'] };
  const { mailer, receivedMails } = await startSmtpServer(relayOptions);

  await mailer.sendMail(message);

  expect(receivedMails).toHaveLength(1);
});

test('reports a refusal without the address of the recipient', async () => {
  const { mailer } = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox for ${address}`)),
  });

  await expect(mailer.sendMail(message)).rejects.toEqual(
    new Error('SMTP delivery failed: code=EENVELOPE, responseCode=550'),
  );
});

test('stops waiting for a server that does not confirm the message when the signal aborts', async () => {
  const controller = new AbortController();
  const { mailer } = await startSmtpServer({ onData: (stream) => stream.resume().on('end', () => controller.abort()) });

  await expect(mailer.sendMail(message, controller.signal)).rejects.toMatchObject({ cause: 'timeout' });
});
