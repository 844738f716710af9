import { getAuthorizationHeaders, MAX_IMPORT_BYTES, MAX_UPLOAD_BYTES } from '@civic/contract';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { fetchRaw } from '../support/http';
import { test } from '../support/testServer';
import { createOfficial } from '../support/users';

const MULTIPART_TYPE = 'multipart/form-data; boundary=part';

function buildPartHeader(fieldName) {
  return `--part\r\nContent-Disposition: form-data; name="${fieldName}"; filename="upload"\r\n\r\n`;
}

const ROUTES = [
  { path: '/auth/login', contentType: 'application/json', prefix: '{"identifier":"', maxBytes: 100_000 },
  {
    path: '/delete-account',
    contentType: 'application/x-www-form-urlencoded',
    prefix: 'identifier=',
    maxBytes: 100_000,
  },
  { path: '/photos', contentType: MULTIPART_TYPE, prefix: buildPartHeader('photo'), maxBytes: MAX_UPLOAD_BYTES },
  {
    path: '/staff/imports/bins',
    contentType: MULTIPART_TYPE,
    prefix: buildPartHeader('file'),
    maxBytes: MAX_IMPORT_BYTES,
  },
];

/** Never ends the body, so it resolves only if the server answers without waiting for the rest. */
async function postUnfinishedBody(testServer, { path, contentType }, { headers, bodyStart }) {
  const { connection } = await createOfficial(testServer, { permissions: ['editCityData'] });
  const request = createRequest(connection.baseUrl + path, {
    method: 'POST',
    headers: { ...getAuthorizationHeaders(connection), 'Content-Type': contentType, ...headers },
    signal: AbortSignal.timeout(20_000),
  });
  request.write(bodyStart);
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

test.for(ROUTES)('$path refuses an oversized Content-Length before the body arrives', async (route, { testServer }) => {
  const headers = { 'Content-Length': 2 * route.maxBytes };

  expect(await postUnfinishedBody(testServer, route, { headers, bodyStart: route.prefix })).toBe(413);
});

test.for(ROUTES)('$path refuses a chunked body as it passes the limit', async (route, { testServer }) => {
  const bodyStart = route.prefix + 'x'.repeat(1.1 * route.maxBytes);

  expect(await postUnfinishedBody(testServer, route, { bodyStart })).toBe(413);
});

test('applies the JSON limit to the decompressed body', async ({ testServer }) => {
  const response = await fetchRaw(testServer.guestConnection, '/auth/login', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: gzipSync(JSON.stringify({ identifier: 'x'.repeat(1_000_000) })),
  });

  expect(response.status).toBe(413);
});
