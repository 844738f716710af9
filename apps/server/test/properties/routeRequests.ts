import { PERMISSIONS } from '@civic/contract';
import { createApp } from '../../src/createApp';
import { fetchRaw } from '../support/http';
import { listRoutes } from '../support/routes';
import { createCitizen, createOfficial } from '../support/users';

/**
 * Each file maps a route to a builder of a valid request, or to several. A builder gets `{ testServer, citizen,
 * official }`, creates the records that it needs, and returns any of `params`, `query`, `json`, `form` and `multipart`.
 */
const builderTables = import.meta.glob('./validRequests/*.ts', { eager: true, import: 'default' });
const BUILDERS_BY_ROUTE = Object.assign({}, ...Object.values(builderTables));

/** Lists the router's routes, the reads last so that they return what the writes stored. The default request is empty. */
export async function listTargets(testServer) {
  const official = await createOfficial(testServer, { permissions: PERMISSIONS });
  const routes = listRoutes(createApp(testServer).router).sort((first, second) => isRead(first) - isRead(second));

  return routes.flatMap((route) =>
    [BUILDERS_BY_ROUTE[route] ?? (() => ({}))].flat().map((buildRequest) => ({
      route,
      async prepareRequest() {
        await testServer.database.deleteFrom('rateLimits').execute();
        const citizen = await createCitizen(testServer);
        const { connection } = route.includes(' /staff/') ? official : citizen;
        return {
          validRequest: await buildRequest({ testServer, citizen, official }),
          sendRequest: (request) => sendRequest(connection, route, request),
        };
      },
    })),
  );
}

export function isRead(route) {
  return route.startsWith('GET ');
}

/** Resolves with the status, and the field names of an error. */
async function sendRequest(connection, route, { params, query, ...content }) {
  const [method, pattern] = route.split(' ');
  const encodeParameter = (name) => encodeURIComponent(formatValue(params?.[name]).toWellFormed());
  const path = pattern.replace(/[{}]/g, '').replace(/[:*](\w+)/g, (_match, name) => encodeParameter(name));
  const url = `${path}?${appendFields(new URLSearchParams(), query)}`;

  const response = await fetchRaw(connection, url, { method, redirect: 'manual', ...encodeBody(content) });
  const contentType = response.headers.get('Content-Type') ?? '';
  const text = contentType.includes('event-stream') ? await response.body.cancel() : await response.text();
  const error = contentType.includes('json') ? JSON.parse(text).error : undefined;
  return { status: response.status, errorCode: error?.code, fieldNames: Object.keys(error?.fields ?? {}) };
}

function encodeBody({ json, form, multipart }) {
  if (form) return { body: appendFields(new URLSearchParams(), form) };
  if (multipart) return { body: appendFields(new FormData(), multipart) };
  return { body: JSON.stringify(json), headers: { 'Content-Type': 'application/json' } };
}

function appendFields(container, fields) {
  for (const [name, field = []] of Object.entries(fields ?? {})) {
    for (const value of [field].flat()) container.append(name, value instanceof Blob ? value : formatValue(value));
  }
  return container;
}

function formatValue(value) {
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}
