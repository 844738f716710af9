import { getFailureCause, PUSH_CHANNEL_ID, type PushData } from '@civic/contract';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Agent, type Dispatcher } from 'undici';
import * as z from 'zod';

/** The most messages or receipts in one call. */
export const PUSH_BATCH_SIZE = Expo.pushNotificationChunkSizeLimit;
/** Our code for a call that returned no tickets. The other codes are Expo's. */
export const REQUEST_FAILED = 'RequestFailed';
const PUSH_TIMEOUT_MS = 10_000;

export interface PushMessage {
  pushToken: string;
  title: string;
  body: string;
  data: PushData;
}

type PushTicket = { ticketId: string } | { errorCode: string };

/** `errorCode` is null if Apple or Google accepted the message. */
interface PushReceipt {
  errorCode: string | null;
}

/** The errors of both methods never quote a message or a token. */
export interface PushService {
  /** Returns one ticket for each message, in order. */
  sendMessages: (messages: PushMessage[]) => Promise<PushTicket[]>;
  /** Returns receipts by ticket ID. A receipt that is not ready or has expired is absent. */
  getReceipts: (ticketIds: string[]) => Promise<Map<string, PushReceipt>>;
}

interface ExpoPushOptions {
  accessToken: string;
  httpAgent?: Dispatcher;
}

const expoErrorSchema = z.object({ statusCode: z.number(), code: z.string() }).partial().catch({});

export function createExpoPushService({
  accessToken,
  httpAgent = new Agent({ headersTimeout: PUSH_TIMEOUT_MS, bodyTimeout: PUSH_TIMEOUT_MS }),
}: ExpoPushOptions): PushService {
  const expo = new Expo({ accessToken, httpAgent });
  async function sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    try {
      const tickets = await expo.sendPushNotificationsAsync(messages.map(buildExpoMessage));
      return tickets.map((ticket) => (ticket.status === 'ok' ? { ticketId: ticket.id } : convertFailure(ticket)));
    } catch (error) {
      // Any user can register a token of another Expo project, and Expo refuses a whole call that mixes projects.
      if (expoErrorSchema.parse(error).code !== 'PUSH_TOO_MANY_EXPERIENCE_IDS' || messages.length === 1)
        throwRedactedError(error);
      const calls = messages.map((message) => sendMessages([message]).catch(() => [{ errorCode: REQUEST_FAILED }]));
      return (await Promise.all(calls)).flat();
    }
  }

  return {
    sendMessages,

    async getReceipts(ticketIds) {
      const receipts = await expo.getPushNotificationReceiptsAsync(ticketIds).catch(throwRedactedError);
      return new Map(
        Object.entries(receipts).map(([ticketId, receipt]) => [
          ticketId,
          receipt.status === 'ok' ? { errorCode: null } : convertFailure(receipt),
        ]),
      );
    },
  };
}

function buildExpoMessage({ pushToken, title, body, data }: PushMessage): ExpoPushMessage {
  return {
    to: pushToken,
    title,
    body,
    data,
    sound: 'default',
    // Android delays a message of normal priority while the phone is idle.
    priority: 'high',
    channelId: PUSH_CHANNEL_ID,
    // If a call that timed out is repeated, the second copy replaces the first: `collapseId` on iOS, `tag` on Android.
    collapseId: data.id,
    tag: data.id,
  };
}

function convertFailure({ details }: ExpoPushErrorReceipt): { errorCode: string } {
  return { errorCode: details?.error ?? 'ExpoError' };
}

function throwRedactedError(error: unknown): never {
  const { statusCode, code } = expoErrorSchema.parse(error);
  throw new Error(`Expo push request failed: statusCode=${statusCode}, code=${code}`, {
    cause: statusCode && getFailureCause(statusCode),
  });
}
