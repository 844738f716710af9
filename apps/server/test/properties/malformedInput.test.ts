import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { formatMutation, listMutations } from '../support/mutations';
import { test } from '../support/testServer';
import { isRead, listTargets } from './routeRequests';

vi.setConfig({ testTimeout: 300_000 });

/** It answers 404 unless the console has been built. */
const CONSOLE_ROUTE = 'GET /console{/*pagePath}';

/** Errors in a combination of fields have these names. */
const COMBINED_FIELD_NAMES = ['body', 'position', 'to'];

const textArbitrary = fc.string({ unit: 'binary' });
const valueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), textArbitrary);
const fileArbitrary = fc.uint8Array().map((bytes) => new Blob([bytes]));

/** Keeps some fields of each part of `validRequest`, and drops or replaces the others. */
function createRequestArbitrary(route, validRequest) {
  const parts = { params: { pagePath: 'queue' }, ...validRequest };
  return fc.record({
    query: fc.dictionary(textArbitrary, valueArbitrary),
    ...(!isRead(route) && { json: valueArbitrary }),
    ...mapValues(parts, (fields) => fc.record(mapValues(fields, createFieldArbitrary), { requiredKeys: [] })),
  });
}

function createFieldArbitrary(validValue) {
  const invalidArbitrary = validValue instanceof Blob ? fileArbitrary : valueArbitrary;
  return fc.oneof({ weight: 2, arbitrary: fc.constant(validValue) }, invalidArbitrary);
}

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

/** A 429 would hide the route's answer, so it counts as a failure of the test. */
function isExpectedResponse({ status, errorCode, fieldNames }, [partName, mutatedFieldName]) {
  if (status >= 500 || status === 429) return false;
  if (errorCode !== 'invalidInput' || partName === 'params') return true;
  return (
    fieldNames.length > 0 &&
    fieldNames.every((name) => name.startsWith(mutatedFieldName) || COMBINED_FIELD_NAMES.includes(name))
  );
}

async function findMutationFailures({ route, prepareRequest }) {
  const failures = [];
  let { validRequest, sendRequest } = await prepareRequest();
  const listFieldMutations = () => listMutations(validRequest).filter(({ path }) => path.length > 1);

  for (const index of listFieldMutations().keys()) {
    const mutation = listFieldMutations()[index];
    const result = await sendRequest(mutation.mutant);
    if (!isExpectedResponse(result, mutation.path)) {
      failures.push(`${route} ${formatMutation(mutation)}: ${JSON.stringify(result)}`);
    }
    // An accepted write has consumed its idempotency key or changed its record.
    if (result.status < 400 && !isRead(route)) ({ validRequest, sendRequest } = await prepareRequest());
  }

  const result = await sendRequest(validRequest);
  if (result.status >= 400) {
    failures.push(`${route} needs a valid request in validRequests/: ${JSON.stringify(result)}`);
  }
  return failures;
}

test('every route answers an edge case in any field with a success or a 4xx that names it', async ({ testServer }) => {
  const failures = [];

  for (const target of await listTargets(testServer)) {
    if (target.route !== CONSOLE_ROUTE) failures.push(...(await findMutationFailures(target)));
  }

  expect(failures).toEqual([]);
  await expect(testServer.runScheduledJobs(), 'jobs read the accepted edge cases').resolves.toBeUndefined();
});

test('no route answers random input with a 5xx', async ({ testServer }) => {
  for (const [index, { route, prepareRequest }] of (await listTargets(testServer)).entries()) {
    const { validRequest, sendRequest } = await prepareRequest();

    const property = fc.asyncProperty(createRequestArbitrary(route, validRequest), async (request) => {
      expect((await sendRequest(request)).status, route).toBeLessThan(500);
    });

    await fc.assert(property, { seed: 20270109 + index, numRuns: 4 });
  }
});
