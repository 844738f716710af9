import { saveLighting, saveRevenue } from '../../../src/features/dashboard/enteredFigures';
import { ORIGIN } from '../../support/cityInformation';
import { postRawJson } from '../../support/http';

const REVENUE = { month: '2098-12', amount: 482_000_000 };
const LIGHTING = { working: 108_130, faulty: 4_270 };
// prettier-ignore
const WARD_RING = [[83.3, 17.7], [83.4, 17.7], [83.4, 17.8], [83.3, 17.8], [83.3, 17.7]];
const WARD = { type: 'Feature', properties: { ward: 18 }, geometry: { type: 'Polygon', coordinates: [WARD_RING] } };
const BOUNDARY_UPLOAD = {
  wardProperty: 'ward',
  file: new Blob([JSON.stringify({ type: 'FeatureCollection', features: [WARD] })]),
};

/** Each builder takes a number that makes its record unique. */
const INPUT_BUILDERS_BY_PATH = {
  '/staff/bins': (serialNo, { uid }) => ({ id: `18-${serialNo}`, wardNo: 18, officerUid: uid, ...ORIGIN }),
  '/staff/pois': (serialNo) => ({ kind: 'wifi', name: `Park ${serialNo}`, details: 'All day', ...ORIGIN }),
  '/staff/contacts': (serialNo) => ({
    department: `Zone ${serialNo}`,
    designation: `Desk ${serialNo}`,
    phone: '0891 256 1234',
    email: 'desk@example.org',
  }),
  '/staff/areas': (serialNo) => ({
    ...buildNames(serialNo),
    locality: `Zone ${serialNo}`,
    localityTelugu: `మండలం ${serialNo}`,
    wardNo: 18,
    postcode: '530017',
    ...ORIGIN,
  }),
  '/staff/categories': (serialNo) => ({
    ...buildNames(serialNo),
    kind: 'issue',
    department: 'Engineering',
    dueHours: 48,
  }),
};

let recordCount = 0;

function buildNames(serialNo) {
  return { name: `Sector ${serialNo}`, nameTelugu: `సెక్టార్ ${serialNo}` };
}

function listRecordBuilders([path, buildInput]) {
  async function createRecord({ official }) {
    const input = buildInput((recordCount += 1), official);
    const { id, version } = await (await postRawJson(official.connection, path, input)).json();
    return { params: { id }, json: { ...input, version } };
  }

  return Object.entries({
    [`POST ${path}`]: ({ official }) => ({ json: buildInput((recordCount += 1), official) }),
    [`PUT ${path}/:id`]: createRecord,
    [`PUT ${path}/:id/active`]: async (context) => ({ ...(await createRecord(context)), json: { active: false } }),
    [`GET ${path}/:id`]: async (context) => ({ params: (await createRecord(context)).params }),
    [`GET ${path}`]: async (context) => {
      const filters = { search: '1', status: 'active', kind: 'wifi', wardNo: 18, officerUid: context.official.uid };
      return { query: { ...filters, pageSize: 20, cursor: (await createRecord(context)).params.id } };
    },
  });
}

export default {
  ...Object.fromEntries(Object.entries(INPUT_BUILDERS_BY_PATH).flatMap(listRecordBuilders)),
  'PUT /staff/city-figures/revenue': async ({ testServer }) => {
    await saveRevenue(testServer, [REVENUE]);
    return { json: { ...REVENUE, amount: 1_000, previousAmount: REVENUE.amount } };
  },
  'DELETE /staff/city-figures/revenue': async ({ testServer }) => {
    await saveRevenue(testServer, [REVENUE]);
    return { query: REVENUE };
  },
  'PUT /staff/city-figures/street-lighting': async ({ testServer }) => {
    await saveLighting(testServer, LIGHTING);
    return { json: { ...LIGHTING, faulty: 1_000, previousCounts: LIGHTING } };
  },
  'GET /staff/imports/:dataset/template': () => ({ params: { dataset: 'wifi' } }),
  'GET /staff/imports/:dataset/export': () => ({ params: { dataset: 'wifi' } }),
  'POST /staff/imports/:dataset': () => ({
    params: { dataset: 'wifi' },
    query: { dryRun: 'false' },
    multipart: {
      sheet: '',
      mapping: '{"name":"Name","lat":"Latitude","lng":"Longitude"}',
      file: new Blob(['Latitude,Longitude,Name\n17.7435,83.3388,Bus stand']),
    },
  }),
  'POST /staff/ward-boundaries/preview': () => ({ multipart: BOUNDARY_UPLOAD }),
  'PUT /staff/ward-boundaries': () => ({ multipart: BOUNDARY_UPLOAD }),
};
