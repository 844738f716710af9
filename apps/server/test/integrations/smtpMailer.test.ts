import { DEFAULT_CITY_CONFIG } from '@civic/contract';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { buildResetMail } from '../../src/features/accounts/resetMail';
import { createSmtpMailer } from '../../src/integrations/mailer';

const recipient = { email: 'lakshmi@example.org', username: 'lakshmi', language: 'te' };
const message = buildResetMail(DEFAULT_CITY_CONFIG, recipient, '01234567');

async function startSmtpServer(options = {}) {
  const receivedMails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) => callback(null, { user: { username, password } }),
    async onData(stream, { envelope, user }, callback) {
      receivedMails.push({ ...(await simpleParser(stream)), envelope, user });
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  const smtpUrl = `smtp://city:p%40ss@127.0.0.1:${listener.address().port}`;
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

test('authenticates with the credentials in the URL', async () => {
  const { mailer, receivedMails } = await startSmtpServer();

  await mailer.sendMail(message);

  expect(receivedMails[0].user).toEqual({ username: 'city', password: 'p@ss' });
});

test('reports a refusal without the address of the recipient', async () => {
  const { mailer } = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox for ${address}`)),
  });

  await expect(mailer.sendMail(message)).rejects.toEqual(
    new Error('SMTP delivery failed: code=EENVELOPE, responseCode=550'),
  );
});
