import type { FailureCause } from '@civic/contract';
import { createTransport } from 'nodemailer';
import * as z from 'zod';

/** Applies to each step of the SMTP conversation. nodemailer's defaults would occupy a job worker for minutes. */
const SMTP_TIMEOUT_MS = 10_000;

/** Plain text only, so no value in a message can become markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepts `message`. The error never quotes the message or its recipient. */
  sendMail: (message: MailMessage) => Promise<void>;
}

/** The keys are nodemailer's error codes. */
const FAILURE_CAUSES: Partial<Record<string, FailureCause>> = {
  ETIMEDOUT: 'timeout',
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
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      // nodemailer would parse a string recipient as a list of addresses.
      const mail = { from: senderAddress, to: { name: '', address: to }, subject, text };
      await transport.sendMail(mail).catch((error: unknown) => {
        // The server's reply can quote the recipient, and a job's error is logged and stored.
        const { code, responseCode } = smtpErrorSchema.parse(error);
        const cause = code && FAILURE_CAUSES[code];
        throw new Error(`SMTP delivery failed: code=${code}, responseCode=${responseCode}`, { cause });
      });
    },
  };
}
