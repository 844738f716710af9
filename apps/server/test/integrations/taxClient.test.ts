import { expect, test } from 'vitest';
import { createTaxClient } from '../../src/integrations/taxSystem';
import { startLoopbackServer } from '../support/loopbackServer';

const KEY = { type: 'property', assessmentNo: '1234567890' };
const ASSESSMENT = {
  assessmentNo: '1234567890',
  ownerName: 'A. Citizen',
  outstanding: 4210,
  dueDate: '2024-09-30',
  lines: [{ year: '2024-25', demand: 4210, paid: 0 }],
};

async function findAssessmentWithServer(respond, timeoutMs = 10_000) {
  const { baseUrl } = await startLoopbackServer(respond);
  return createTaxClient({ baseUrl, apiKey: 'test-key' }).findAssessment(KEY, timeoutMs);
}

function findAssessmentWithFields(overrides) {
  return findAssessmentWithServer((response) => response.end(JSON.stringify({ ...ASSESSMENT, ...overrides })));
}

test('requests the type and number with the API key', async () => {
  const { baseUrl, requests } = await startLoopbackServer((response) => response.end(JSON.stringify(ASSESSMENT)));

  await createTaxClient({ baseUrl, apiKey: 'test-key' }).findAssessment(KEY, 10_000);

  expect(requests).toMatchObject([
    { method: 'GET', url: '/tax/property/1234567890', headers: { authorization: 'Bearer test-key' } },
  ]);
});

test('returns the assessment', async () => {
  await expect(findAssessmentWithFields({})).resolves.toEqual(ASSESSMENT);
});

test('accepts a bill without a due date', async () => {
  await expect(findAssessmentWithFields({ dueDate: undefined })).resolves.toMatchObject({ dueDate: null });
});

test('sorts the lines by year', async () => {
  const lines = ['2024-25', '2023-24'].map((year) => ({ year, demand: 1, paid: 0 }));

  await expect(findAssessmentWithFields({ lines })).resolves.toMatchObject({ lines: lines.toReversed() });
});

test('returns null for status 404', async () => {
  await expect(findAssessmentWithServer((response) => response.writeHead(404).end())).resolves.toBeNull();
});

test.for([401, 500])('rejects status %i without quoting the number', async (status) => {
  await expect(findAssessmentWithServer((response) => response.writeHead(status).end())).rejects.toMatchObject({
    message: `GET /tax/:type/:assessmentNo failed: status=${status}`,
  });
});

test.for([
  { assessmentNo: '1086420975' },
  { outstanding: null },
  { dueDate: '30/09/2024' },
  { ownerName: ' ' },
  { lines: null },
])('rejects a response with %j', async (overrides) => {
  await expect(findAssessmentWithFields(overrides)).rejects.toThrow('returned a malformed body');
});

test('times out', async () => {
  await expect(findAssessmentWithServer(() => undefined, 100)).rejects.toThrow('timed out: timeoutMs=100');
});
