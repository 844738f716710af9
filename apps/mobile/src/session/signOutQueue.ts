import { isTransientError, signOut } from '@civic/contract/phone';
import * as z from 'zod';
import type { DeviceServices } from '../device/deviceServices';
import { parseStoredJson } from './storedJson';

// The server sends push messages to a session until it receives the sign-out, so an offline sign-out is retried.

const TOKENS_KEY = 'session.signedOutTokens';
/** Keeps the value below the 2 kB that secure storage holds. */
const MAX_TOKEN_COUNT = 20;

export async function enqueueSignOut(deviceServices: DeviceServices, token: string): Promise<void> {
  await saveTokens(deviceServices, [...(await loadTokens(deviceServices)), token].slice(-MAX_TOKEN_COUNT));
}

/** Rejects if the server cannot be reached. */
export async function sendQueuedSignOuts(deviceServices: DeviceServices): Promise<void> {
  const { apiUrl, fetch } = deviceServices.network;
  for (const token of await loadTokens(deviceServices)) {
    await signOut({ baseUrl: apiUrl, fetch, token }).catch((error: unknown) => {
      if (isTransientError(error)) throw error;
    });
    await saveTokens(
      deviceServices,
      (await loadTokens(deviceServices)).filter((queuedToken) => queuedToken !== token),
    );
  }
}

async function loadTokens({ secureStorage }: DeviceServices): Promise<string[]> {
  return parseStoredJson(z.array(z.string()), await secureStorage.getItem(TOKENS_KEY).catch(() => null)) ?? [];
}

function saveTokens({ secureStorage }: DeviceServices, tokens: string[]): Promise<void> {
  return tokens.length > 0
    ? secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens))
    : secureStorage.removeItem(TOKENS_KEY);
}
