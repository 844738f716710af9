import { isRefusalStatus } from '@civic/contract';
import type * as z from 'zod';

export interface CitySystemEndpoint {
  baseUrl: string;
  apiKey: string;
}

interface CitySystemRequest {
  path: string;
  body: object;
  idempotencyKey: string;
  timeoutMs: number;
}

/** `refused`: a retry would get the same answer. The message never quotes a request or response body. */
export class CitySystemError extends Error {
  constructor(
    readonly reason: 'refused' | 'unavailable',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Posts JSON to a city system and validates the response. Rejects only with `CitySystemError`. */
export async function postToCitySystem<Output>(
  endpoint: CitySystemEndpoint,
  request: CitySystemRequest,
  responseSchema: z.ZodType<Output>,
): Promise<Output> {
  const { status, text } = await fetchText(endpoint, request);
  if (status >= 300) {
    const reason = isRefusalStatus(status) ? 'refused' : 'unavailable';
    throw new CitySystemError(reason, `POST ${request.path} failed: status=${status}`);
  }
  try {
    return responseSchema.parse(JSON.parse(text));
  } catch {
    throw new CitySystemError('unavailable', `POST ${request.path} returned a malformed body: status=${status}`);
  }
}

async function fetchText(
  { baseUrl, apiKey }: CitySystemEndpoint,
  { path, body, idempotencyKey, timeoutMs }: CitySystemRequest,
): Promise<{ status: number; text: string }> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${apiKey}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': idempotencyKey,
      },
      body: JSON.stringify(body),
      // Following a redirect would send personal data to an address that nobody configured.
      redirect: 'manual',
      signal,
    });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    const detail = signal.aborted ? `timed out: timeoutMs=${timeoutMs}` : 'could not connect';
    throw new CitySystemError('unavailable', `POST ${path} ${detail}`, { cause });
  }
}
