import { type FailureCause, getFailureCause, isRefusalStatus } from '@civic/contract';
import type * as z from 'zod';

/** Applies after decompression. It holds about 25,000 sensor readings. */
const MAX_RESPONSE_BYTES = 5_000_000;

export interface CitySystemEndpoint {
  baseUrl: string;
  apiKey: string;
}

interface CitySystemRequest {
  method: string;
  /** A pattern such as "/tax/:type". Error messages quote it, so values belong in `pathParameters`. */
  path: string;
  pathParameters?: Record<string, string>;
  body?: object;
  idempotencyKey?: string;
  timeoutMs: number;
}

interface CitySystemErrorDetails {
  status?: number;
  /** Applies if there is no `status`. */
  failureCause?: FailureCause;
  cause?: unknown;
}

/** The message never quotes a parameter, a request body or a response body. */
export class CitySystemError extends Error {
  /** The HTTP status, if the system answered with one other than 2xx. */
  readonly status: number | undefined;
  /** `refused`: a retry would get the same answer. */
  readonly reason: 'refused' | 'unavailable';
  readonly failureCause: FailureCause;

  constructor(message: string, { status, failureCause = 'unknown', cause }: CitySystemErrorDetails = {}) {
    super(message, { cause });
    this.failureCause = status === undefined ? failureCause : getFailureCause(status);
    this.status = status;
    this.reason = status !== undefined && isRefusalStatus(status) ? 'refused' : 'unavailable';
  }
}

/** Calls a city system with JSON and validates the response, whose empty body is undefined. Rejects only with `CitySystemError`. */
export async function callCitySystem<Output>(
  endpoint: CitySystemEndpoint,
  request: CitySystemRequest,
  responseSchema: z.ZodType<Output>,
): Promise<Output> {
  const { method, path } = request;
  const { status, text } = await fetchText(endpoint, request);
  if (status >= 300) throw new CitySystemError(`${method} ${path} failed: status=${status}`, { status });
  if (text === null) {
    const message = `${method} ${path} returned more than ${MAX_RESPONSE_BYTES} bytes`;
    throw new CitySystemError(message, { failureCause: 'malformedResponse' });
  }
  try {
    return responseSchema.parse(text === '' ? undefined : JSON.parse(text));
  } catch {
    const message = `${method} ${path} returned a malformed body: status=${status}`;
    throw new CitySystemError(message, { failureCause: 'malformedResponse' });
  }
}

async function fetchText(
  { baseUrl, apiKey }: CitySystemEndpoint,
  { method, path, pathParameters = {}, body, idempotencyKey, timeoutMs }: CitySystemRequest,
): Promise<{ status: number; text: string | null }> {
  const expandedPath = path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(pathParameters[name] ?? ''),
  );
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(baseUrl.replace(/\/$/, '') + expandedPath, {
      method,
      headers: {
        Authorization: `Bearer ${apiKey}`,
        ...(body && { 'Content-Type': 'application/json' }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      },
      body: body && JSON.stringify(body),
      // Following a redirect would send personal data to an unconfigured URL.
      redirect: 'manual',
      signal,
    });
    return { status: response.status, text: await readLimitedText(response) };
  } catch (cause) {
    const detail = signal.aborted ? `timed out: timeoutMs=${timeoutMs}` : 'could not connect';
    const failureCause = signal.aborted ? 'timeout' : 'unreachable';
    throw new CitySystemError(`${method} ${path} ${detail}`, { failureCause, cause });
  }
}

/** Returns null, and cancels the download, if the body exceeds MAX_RESPONSE_BYTES. */
async function readLimitedText({ body }: { body: AsyncIterable<Uint8Array> | null }): Promise<string | null> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) return null;
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}
