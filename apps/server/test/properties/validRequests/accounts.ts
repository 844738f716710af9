import { PUSH_TOKEN } from '../../support/followThrough';
import { buildOfficialRequest } from '../../support/officials';
import { buildRegistration, createOfficial, NEW_PASSWORD, PASSWORD, requestResetCode } from '../../support/users';

async function createOfficialParams(testServer, overrides) {
  return { uid: (await createOfficial(testServer, overrides)).uid };
}

function buildOfficialFields() {
  return buildOfficialRequest({ mobile: '9000000019', wardNos: [14], permissions: ['handleSos'] });
}

export default {
  'POST /auth/register': () => ({ json: buildRegistration() }),
  'POST /auth/login': ({ citizen }) => ({ json: { identifier: citizen.username, password: PASSWORD } }),
  'POST /auth/console-login': ({ official }) => ({ json: { identifier: official.email, password: PASSWORD } }),
  'POST /auth/forgot': ({ citizen }) => ({ json: { email: citizen.email } }),
  'POST /auth/reset': async ({ testServer, citizen }) => ({
    json: { email: citizen.email, code: await requestResetCode(testServer, citizen), newPassword: NEW_PASSWORD },
  }),
  'POST /auth/change-password': () => ({ json: { currentPassword: PASSWORD, newPassword: NEW_PASSWORD } }),
  'POST /auth/change-email': () => ({ json: { email: buildRegistration().email, password: PASSWORD } }),
  'POST /auth/delete-account': () => ({ json: { password: PASSWORD } }),
  'POST /me/profile': ({ citizen: { name, mobile, areaId } }) => ({ json: { name, mobile, areaId } }),
  'POST /me/language': () => ({ json: { language: 'te' } }),
  'PUT /me/push-token': () => ({ json: { pushToken: PUSH_TOKEN } }),
  'GET /privacy': () => ({ query: { language: 'te' } }),
  'GET /delete-account': () => ({ query: { language: 'te' } }),
  'POST /delete-account': ({ citizen }) => ({
    form: { identifier: citizen.username, password: PASSWORD, confirmation: 'on' },
  }),
  'GET /fonts/:fileName': () => ({ params: { fileName: 'figtree-latin-400-normal.woff2' } }),
  'POST /staff/officials': () => ({ json: buildOfficialFields() }),
  'POST /staff/officials/:uid': async ({ testServer }) => ({
    params: await createOfficialParams(testServer),
    json: { ...buildOfficialFields(), previousPermissions: [], previousWardNos: [] },
  }),
  'POST /staff/officials/:uid/invitation': async ({ testServer }) => ({
    params: await createOfficialParams(testServer, { passwordHash: null }),
  }),
  'POST /staff/officials/:uid/deactivate': async ({ testServer, official }) => ({
    params: await createOfficialParams(testServer),
    json: { successorUid: official.uid },
  }),
  'POST /staff/officials/:uid/reactivate': async ({ testServer }) => ({
    params: await createOfficialParams(testServer, { active: false }),
  }),
  'GET /staff/audit-log': ({ official }) => ({
    query: {
      action: 'deactivateOfficial',
      officialUid: official.uid,
      from: '2099-01-01',
      to: '2099-01-31',
      cursor: '9',
    },
  }),
};
