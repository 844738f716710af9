import { assignComplaint, createComplaint, followComplaint, updateComplaintStatus } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { ORIGIN } from '../../support/cityInformation';
import { buildComplaintRequest, buildResolution, createRegisteredComplaint } from '../../support/complaints';
import { getNotifications } from '../../support/followThrough';
import { createImage, uploadTestPhoto } from '../../support/photos';

const PAGE = { cursor: randomUUID() };
const BOUNDS = { south: 17.5, west: 83, north: 18, east: 83.5 };
const QUEUE_FILTERS = {
  view: 'all',
  wardNo: 18,
  category: 'garbageNotCollected',
  status: 'Assigned',
  from: '2099-01-01',
  to: '2099-01-31',
  search: 'park',
};

async function buildSanitationRequest(citizen) {
  const { name, mobile, areaId } = citizen;
  const photoIds = [(await uploadTestPhoto(citizen)).id];
  return buildComplaintRequest({
    kind: 'sanitation',
    category: 'otherSanitation',
    name,
    mobile,
    areaId,
    landmark: 'Park gate',
    photoIds,
  });
}

async function createBinCode({ database }) {
  const id = randomUUID().slice(0, 8);
  await database
    .insertInto('bins')
    .values({ id, qrPayload: id, wardNo: 18, ...ORIGIN })
    .execute();
  return id;
}

async function createRegisteredParams({ citizen }) {
  return { id: (await createComplaint(citizen.connection, buildComplaintRequest())).id };
}

async function createAssignedParams({ citizen, official }) {
  const { id } = await createRegisteredParams({ citizen });
  await assignComplaint(official.connection, id, { officerUid: official.uid });
  return { id };
}

async function createResolvedParams(context) {
  const { id } = await createAssignedParams(context);
  await updateComplaintStatus(context.official.connection, id, buildResolution());
  return { id };
}

async function buildComplaintLookup(context) {
  return { params: await createRegisteredParams(context) };
}

async function buildFollowedLookup({ testServer, citizen }) {
  const { complaint } = await createRegisteredComplaint(testServer);
  await followComplaint(citizen.connection, complaint.id);
  return { params: { id: complaint.id } };
}

function buildQueueRequest({ official }, query = {}) {
  return { query: { ...QUEUE_FILTERS, officerUid: official.uid, ...query } };
}

export default {
  'POST /photos': async () => ({
    multipart: { id: randomUUID(), photo: new Blob([await createImage().jpeg().toBuffer()]) },
  }),
  'GET /photos/:id': async ({ citizen }) => ({ params: { id: (await uploadTestPhoto(citizen)).id } }),
  'GET /photos/:id/thumbnail': async ({ citizen }) => ({ params: { id: (await uploadTestPhoto(citizen)).id } }),
  'POST /complaints': [
    () => ({ json: buildComplaintRequest() }),
    async ({ citizen }) => ({ json: await buildSanitationRequest(citizen) }),
    async ({ testServer }) => ({
      json: buildComplaintRequest({ kind: 'bin', qrPayload: await createBinCode(testServer) }),
    }),
  ],
  'GET /complaints': () => ({ query: { filter: 'open', ...PAGE } }),
  'GET /complaints/:id': buildComplaintLookup,
  'POST /complaints/:id/reopen': async (context) => ({
    params: await createResolvedParams(context),
    json: { id: randomUUID(), reason: 'Not fixed.' },
  }),
  'PUT /complaints/:id/rating': async (context) => ({
    params: await createResolvedParams(context),
    json: { rating: 4 },
  }),
  'GET /bins/lookup': async ({ testServer }) => ({ query: { code: await createBinCode(testServer) } }),
  'GET /sanitation-feed': () => ({ query: { status: 'Registered', ...PAGE } }),
  'GET /similar-complaints': () => ({ query: { category: 'garbageNotCollected', ...ORIGIN } }),
  'PUT /complaints/:id/follow': buildFollowedLookup,
  'DELETE /complaints/:id/follow': buildFollowedLookup,
  'GET /followed-complaints': () => ({ query: PAGE }),
  'GET /followed-complaints/:id': buildFollowedLookup,
  'GET /notifications': () => ({ query: { language: 'te', cursor: '1' } }),
  'POST /notifications/:id/read': async (context) => {
    await createAssignedParams(context);
    const [{ id }] = await getNotifications(context.citizen);
    return { params: { id }, json: { includesOlder: true } };
  },
  'GET /staff/tasks': () => ({ query: { state: 'open', ...PAGE } }),
  'GET /staff/overview': () => ({ query: { period: '7days' } }),
  'GET /staff/complaints': (context) => buildQueueRequest(context, { ...BOUNDS, ...PAGE, limit: 20 }),
  'GET /staff/complaints/counts': buildQueueRequest,
  'GET /staff/complaints/export': buildQueueRequest,
  'GET /staff/complaints/map': (context) => buildQueueRequest(context, { ...BOUNDS, zoom: 12 }),
  'GET /staff/complaints/:id': buildComplaintLookup,
  'GET /staff/complaints/:id/officers': buildComplaintLookup,
  'POST /staff/complaints/:id/resend': buildComplaintLookup,
  'POST /staff/complaints/assignments': async (context) => ({
    json: {
      assignments: [
        { ...(await createRegisteredParams(context)), officerUid: context.official.uid, expectedOfficerUid: null },
      ],
    },
  }),
  'POST /staff/complaints/:id/assign': async (context) => ({
    params: await createRegisteredParams(context),
    json: { officerUid: context.official.uid, expectedOfficerUid: null },
  }),
  'POST /staff/complaints/:id/correct': async (context) => ({
    params: await createRegisteredParams(context),
    json: { wardNo: 17, category: 'otherIssue' },
  }),
  'POST /staff/complaints/:id/status': async (context) => ({
    params: await createAssignedParams(context),
    json: buildResolution({ photoId: (await uploadTestPhoto(context.official)).id, expectedReopenCount: 0 }),
  }),
  'PUT /staff/complaints/:id/feed-photos/:photoId': async ({ citizen }) => {
    const body = await buildSanitationRequest(citizen);
    await createComplaint(citizen.connection, body);
    return { params: { id: body.id, photoId: body.photoIds[0] }, json: { isHidden: true } };
  },
};
