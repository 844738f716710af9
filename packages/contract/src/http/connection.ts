import type * as z from 'zod';
import { ApiError, errorResponseSchema } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface Connection {
  /** The server's address without a trailing slash. Empty for the page's own origin. */
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Absent for guests and for the console, which authenticates with a cookie. */
  token?: string;
  onInvalidSession?: () => void;
  /** Aborts this connection's requests, which then reject with `networkError`. */
  signal?: AbortSignal;
}

type QueryParameters = Record<string, string | number | undefined>;

interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: QueryParameters;
  /** FormData is sent as multipart, any other object as JSON. */
  body?: object;
  timeoutMs?: number;
}

/** Sends `request` and parses the response body with `responseSchema`. Rejects only with `ApiError`. */
export async function sendRequest<Output>(
  connection: Connection,
  request: ApiRequest,
  responseSchema: z.ZodType<Output>,
): Promise<Output> {
  const { status, text } = await fetchText(connection, request);
  if (status < 300) return parseBody(responseSchema, status, text);

  const { error } = parseBody(errorResponseSchema, status, text);
  if (error.code === 'invalidSession') connection.onInvalidSession?.();
  throw new ApiError({ status, ...error });
}

export function getAuthorizationHeaders({ token }: Connection): Record<string, string> {
  return token === undefined ? {} : { Authorization: `Bearer ${token}` };
}

async function fetchText(connection: Connection, request: ApiRequest): Promise<{ status: number; text: string }> {
  const { method, path, query = {}, body, timeoutMs = REQUEST_TIMEOUT_MS } = request;
  // Browsers throw if fetch is called as a method of an object other than window.
  const { baseUrl, fetch, signal } = connection;
  const isJson = body !== undefined && !(body instanceof FormData);
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    if (signal?.aborted) throw new Error('connection.signal is aborted');
    const response = await fetch(baseUrl + path + formatQueryString(query), {
      method,
      headers: { ...getAuthorizationHeaders(connection), ...(isJson && { 'Content-Type': 'application/json' }) },
      body: isJson ? JSON.stringify(body) : body,
      signal: signal ? AbortSignal.any([signal, abortController.signal]) : abortController.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    throw new ApiError({ status: 0, code: 'networkError', message: `No response to ${method} ${path}`, cause });
  } finally {
    clearTimeout(timer);
  }
}

function formatQueryString(query: QueryParameters): string {
  const pairs = Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]]));
  return pairs.length === 0 ? '' : `?${new URLSearchParams(pairs).toString()}`;
}

function parseBody<Output>(schema: z.ZodType<Output>, status: number, text: string): Output {
  try {
    return schema.parse(status === 204 ? undefined : JSON.parse(text));
  } catch (cause) {
    const message = `Response body does not match the contract: status=${status}`;
    throw new ApiError({ status, code: 'unexpectedResponse', message, cause });
  }
}
