import { randomUUID } from 'node:crypto';
import { buildFeedback, createPoi, ORIGIN } from '../../support/cityInformation';

export default {
  'GET /geocode': () => ({ query: ORIGIN }),
  'GET /air-quality': () => ({ query: ORIGIN }),
  'GET /pois': () => ({ query: { kind: 'toilet', ...ORIGIN } }),
  'GET /pois/catalog': () => ({ query: { kind: 'wifi', knownVersion: 'outdated' } }),
  'POST /toilets/:id/feedback': async ({ testServer }) => ({
    params: { id: (await createPoi(testServer, { kind: 'toilet' })).id },
    json: buildFeedback({ comment: 'One tap leaks.' }),
  }),
  'GET /staff/toilet-comments': () => ({ query: { toiletId: randomUUID(), cursor: randomUUID() } }),
};
