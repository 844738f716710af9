import { expect, onTestFinished, test, vi } from 'vitest';
import { getCurrentUser, REQUEST_TIMEOUT_MS, uploadPhoto } from '../src';

function createConnection(fetch) {
  return { baseUrl: '', fetch, onInvalidSession: vi.fn() };
}

function createErrorConnection(status, error) {
  return createConnection(async () => Response.json({ error: { message: 'Refused', ...error } }, { status }));
}

test('reports a failed fetch as networkError', async () => {
  const connection = createConnection(() => Promise.reject(new TypeError('Network request failed')));

  await expect(getCurrentUser(connection)).rejects.toMatchObject({ status: 0, code: 'networkError' });
});

test('aborts a request after the timeout', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const connection = createConnection(
    (_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)),
  );

  const request = getCurrentUser(connection);
  vi.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toMatchObject({ code: 'networkError' });
});

test.each([
  { byteCount: 20_000, expectedTimeoutMs: 40_000 },
  { byteCount: 1_000_000, expectedTimeoutMs: 530_000 },
  { byteCount: 10_000_000, expectedTimeoutMs: 530_000 },
])('aborts an upload of $byteCount bytes after $expectedTimeoutMs ms', async ({ byteCount, expectedTimeoutMs }) => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => vi.useRealTimers());
  const connection = createConnection(
    (_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)),
  );

  const request = uploadPhoto(connection, { id: 'photo', file: new Blob([new Uint8Array(byteCount)]) });
  vi.runAllTimers();

  await expect(request).rejects.toMatchObject({ code: 'networkError' });
  expect(Date.now()).toBe(expectedTimeoutMs);
});

test.each([200, 401, 502])('reports an HTML page with status %i as unexpectedResponse', async (status) => {
  const connection = createConnection(async () => new Response('<html>Wi-Fi sign-in</html>', { status }));

  await expect(getCurrentUser(connection)).rejects.toMatchObject({ status, code: 'unexpectedResponse' });
});

test.each([
  ['invalidSession', 1],
  ['invalidCredentials', 0],
])('a 401 with code %s calls onInvalidSession %i times', async (code, expectedCallCount) => {
  const connection = createErrorConnection(401, { code });

  await expect(getCurrentUser(connection)).rejects.toMatchObject({ code });

  expect(connection.onInvalidSession).toHaveBeenCalledTimes(expectedCallCount);
});

test("reads a newer server's field error code as invalid", async () => {
  const connection = createErrorConnection(400, { code: 'invalidInput', fields: { name: 'newCode' } });

  await expect(getCurrentUser(connection)).rejects.toMatchObject({ fields: { name: 'invalid' } });
});
