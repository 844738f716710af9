import type { Mailer, MailMessage } from '../../src/integrations/mailer';
import type { FakeContext } from './fakeContext';
import { createOutageError } from './outages';

export interface FakeMailer extends Mailer {
  /** Newest first. */
  sentMessages: MailMessage[];
}

export function createFakeMailer({ logger, outages }: FakeContext): FakeMailer {
  const sentMessages: MailMessage[] = [];
  return {
    sentMessages,
    sendMail(message) {
      if (outages.mail) return Promise.reject(createOutageError('mail', outages));
      sentMessages.unshift(message);
      // The development terminal shows warnings, and the servers of the tests show only errors.
      logger.warn(`Mail to ${message.to} (also at /dev/mail)\nSubject: ${message.subject}\n\n${message.text}`);
      return Promise.resolve();
    },
  };
}
