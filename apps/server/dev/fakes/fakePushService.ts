import { randomUUID } from 'node:crypto';
import type { PushMessage, PushService } from '../../src/integrations/pushService';
import type { FakeContext } from './fakeContext';
import { createOutageError } from './outages';

export interface FakePushService extends PushService {
  /** Newest first. */
  sentMessages: PushMessage[];
}

export function createFakePushService({ outages }: FakeContext): FakePushService {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,
    sendMessages(messages) {
      if (outages.push) return Promise.reject(createOutageError('push', outages));
      sentMessages.unshift(...messages.toReversed());
      return Promise.resolve(messages.map(() => ({ ticketId: randomUUID() })));
    },
    getReceipts(ticketIds) {
      if (outages.push) return Promise.reject(createOutageError('push', outages));
      return Promise.resolve(new Map(ticketIds.map((ticketId) => [ticketId, { errorCode: null }])));
    },
  };
}
