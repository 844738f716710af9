import type { FailureCause } from '@civic/contract';
import { createTransport } from 'nodemailer';
import * as z from 'zod';

/** Covers the DNS look-up, the connection, the greeting and TLS. */
const CONNECTION_TIMEOUT_MS = 10_000;

/** Plain text only, so no value in a message can become markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /**
   * Rejects unless the mail server accepts `message` before `signal` aborts.
   * The error never quotes the message or its recipient.
   */
  sendMail: (message: MailMessage, signal: AbortSignal) => Promise<void>;
}

/** The keys are nodemailer's error codes. */
const FAILURE_CAUSES: Partial<Record<string, FailureCause>> = {
  ETIMEDOUT: 'timeout',
  EABORT: 'timeout',
  EDNS: 'unreachable',
  ECONNECTION: 'unreachable',
  ESOCKET: 'unreachable',
  ETLS: 'unreachable',
  EAUTH: 'accessDenied',
  EENVELOPE: 'refused',
  EMESSAGE: 'refused',
  EPROTOCOL: 'malformedResponse',
};

const smtpErrorSchema = z.object({ code: z.string(), responseCode: z.number() }).partial().catch({});

export function createSmtpMailer({ smtpUrl, senderAddress }: { smtpUrl: string; senderAddress: string }): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // nodemailer would otherwise send the password in plain text if the server does not offer STARTTLS.
    requireTLS: new URL(smtpUrl).password !== '',
    connectionTimeout: CONNECTION_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }, signal) {
      // nodemailer would parse a string recipient as a list of addresses.
      const mail = { from: senderAddress, to: { name: '', address: to }, subject, text, signal };
      await transport.sendMail(mail).catch((error: unknown) => {
        // The server's reply can quote the recipient, and a job's error is logged and stored.
        const { code, responseCode } = smtpErrorSchema.parse(error);
        const cause = code && FAILURE_CAUSES[code];
        throw new Error(`SMTP delivery failed: code=${code}, responseCode=${responseCode}`, { cause });
      });
    },
  };
}
