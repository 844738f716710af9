import { addOfficial, editOfficial, getCurrentUser, listOfficials } from '@civic/contract';
import { describe, expect } from 'vitest';
import { createAssignedComplaint } from '../support/complaints';
import {
  buildOfficialRequest,
  createAdministrator,
  createInvitedOfficial,
  readAuditLog,
  redeemCode,
} from '../support/officials';
import { createOperator, openEventStream, pauseHeartbeats } from '../support/sos';
import { test } from '../support/testServer';
import { createCitizen, createOfficial, readMailedCode, requestResetCode } from '../support/users';

const NEW_EMAIL = 'new@example.org';

async function createStaff(testServer, overrides) {
  return { administrator: await createAdministrator(testServer), officer: await createOfficial(testServer, overrides) };
}

test('lists the officials by name with their open tasks, and no citizen', async ({ testServer }) => {
  await createAssignedComplaint(testServer);
  const { connection } = await createAdministrator(testServer);

  const { items } = await listOfficials(connection);

  expect(items.map(({ name, openTaskCount }) => [name, openTaskCount])).toEqual([
    ['A. Kumari', 0],
    ['G. Murthy', 0],
    ['S. Naidu', 1],
  ]);
});

test.for([
  [{ mobile: '+91 90000-00017' }, { mobile: '9000000017' }],
  [
    { mobile: ' ', department: '' },
    { mobile: null, department: null },
  ],
  [{ email: ' B.Rao@Example.org ' }, { email: 'b.rao@example.org' }],
  [{ department: ' public  health' }, { department: 'Public Health' }],
  [{ department: 'Revenue' }, { department: 'Revenue' }],
  [{ wardNos: [22, 3, 22] }, { wardNos: [3, 22] }],
  [{ permissions: ['readHealth', 'handleSos', 'readHealth'] }, { permissions: ['handleSos', 'readHealth'] }],
])('stores %j as %j', async ([fields, expected], { testServer }) => {
  const { connection } = await createAdministrator(testServer);

  expect(await addOfficial(connection, buildOfficialRequest(fields))).toMatchObject(expected);
});

test.for([
  [{ username: 'LAKSHMI' }, { username: 'usernameTaken' }],
  [{ username: 'portal_user' }, { username: 'usernameTaken' }],
  [{ email: 'Lakshmi@example.org' }, { email: 'emailTaken' }],
  [{ wardNos: [14, 99] }, { wardNos: 'invalidWardNo' }],
  [{ permissions: ['everything'] }, { permissions: 'invalid' }],
  [{ designation: ' ' }, { designation: 'required' }],
])('refuses %j in a new and in an edited official', async ([values, fields], { testServer }) => {
  const { connection, uid } = await createAdministrator(testServer);
  await createCitizen(testServer, { username: 'lakshmi', email: 'lakshmi@example.org' });

  await expect(addOfficial(connection, buildOfficialRequest(values))).rejects.toMatchObject({ fields });
  await expect(editOfficial(connection, uid, values)).rejects.toMatchObject({ fields });
});

test('an edit keeps the fields that it does not name', async ({ testServer }) => {
  const { administrator, official } = await createInvitedOfficial(testServer, {
    mobile: '9000000017',
    permissions: ['readHealth'],
  });

  const editedOfficial = await editOfficial(administrator.connection, official.uid, { wardNos: [7] });

  expect(editedOfficial).toEqual({ ...official, wardNos: [7] });
});

test.for([
  [
    { permissions: ['editCityData'] },
    { permissions: ['handleSos', 'readHealth'], previousPermissions: ['readHealth', 'assignComplaints'] },
    { permissions: ['handleSos', 'editCityData'] },
  ],
  [{ wardNos: [7, 14] }, { wardNos: [8, 18], previousWardNos: [14, 18] }, { wardNos: [7, 8] }],
])(
  'changes only the items of %j that an edit of an older list adds or removes',
  async ([storedFields, edit, expectedFields], { testServer }) => {
    const { administrator, official } = await createInvitedOfficial(testServer, storedFields);

    expect(await editOfficial(administrator.connection, official.uid, edit)).toMatchObject(expectedFields);
  },
);

test("cannot edit a citizen's account", async ({ testServer }) => {
  const { connection } = await createAdministrator(testServer);
  const { uid } = await createCitizen(testServer);

  await expect(editOfficial(connection, uid, { email: NEW_EMAIL })).rejects.toMatchObject({ code: 'notFound' });
});

test('logs only the fields that an edit changes', async ({ testServer }) => {
  const { administrator, officer } = await createStaff(testServer);
  const { name, username, email, permissions } = officer;

  await editOfficial(administrator.connection, officer.uid, { name, username, email, permissions, wardNos: [7] });

  expect(await readAuditLog(administrator)).toMatchObject([
    { action: 'editOfficial', details: { fieldNames: ['wardNos'] } },
  ]);
});

describe('a change of permissions', () => {
  test('applies to an open session', async ({ testServer }) => {
    const { administrator, officer } = await createStaff(testServer);

    await editOfficial(administrator.connection, officer.uid, { permissions: ['readHealth'] });

    expect((await getCurrentUser(officer.connection)).permissions).toEqual(['readHealth']);
  });

  test('is logged with the permissions before and after', async ({ testServer }) => {
    const { administrator, officer } = await createStaff(testServer, { permissions: ['handleSos'] });

    await editOfficial(administrator.connection, officer.uid, { permissions: ['readHealth'] });

    expect(await readAuditLog(administrator)).toMatchObject([
      {
        action: 'changePermissions',
        actorName: 'G. Murthy',
        subjectName: 'S. Naidu',
        details: { before: ['handleSos'], after: ['readHealth'] },
      },
    ]);
  });

  test('is not logged if only their order differs', async ({ testServer }) => {
    const { administrator, officer } = await createStaff(testServer, { permissions: ['readHealth', 'handleSos'] });

    await editOfficial(administrator.connection, officer.uid, { permissions: ['handleSos', 'readHealth'] });

    expect(await readAuditLog(administrator)).toEqual([]);
  });

  test('ends an idle SOS event stream if it removes handleSos', async ({ testServer }) => {
    const { connection } = await createAdministrator(testServer);
    const operator = await createOperator(testServer);
    const advanceToNextHeartbeat = pauseHeartbeats();
    const stream = await openEventStream(operator.connection);

    await editOfficial(connection, operator.uid, { permissions: [] });
    advanceToNextHeartbeat();

    expect(await stream.readChangedId()).toBeNull();
  });
});

describe('a change of email', () => {
  test('is logged with both addresses', async ({ testServer }) => {
    const { administrator, officer } = await createStaff(testServer);

    await editOfficial(administrator.connection, officer.uid, { email: NEW_EMAIL });

    expect(await readAuditLog(administrator)).toMatchObject([
      { action: 'changeOfficialEmail', details: { before: officer.email, after: NEW_EMAIL } },
    ]);
  });

  test('is reported to the previous address, even if it is changed back at once', async ({ testServer }) => {
    const { administrator, officer } = await createStaff(testServer);

    await editOfficial(administrator.connection, officer.uid, { email: NEW_EMAIL });
    await editOfficial(administrator.connection, officer.uid, { email: officer.email });
    await testServer.runDueJobs();

    const notice = testServer.mailer.sentMessages.find(({ to }) => to === officer.email);
    expect(notice.text).toContain(`G. Murthy changed the email address of your staff account to ${NEW_EMAIL}.`);
  });

  test('invalidates a code that went to the previous address', async ({ testServer }) => {
    const { administrator, officer } = await createStaff(testServer);
    const code = await requestResetCode(testServer, officer);

    await editOfficial(administrator.connection, officer.uid, { email: NEW_EMAIL });

    await expect(redeemCode(testServer, NEW_EMAIL, code)).rejects.toMatchObject({ fields: { code: 'wrongResetCode' } });
  });

  test('repeats an open invitation, and mails nothing more to the mistyped address', async ({ testServer }) => {
    const { administrator, official } = await createInvitedOfficial(testServer);

    await editOfficial(administrator.connection, official.uid, { email: NEW_EMAIL });

    await expect(redeemCode(testServer, NEW_EMAIL, await readMailedCode(testServer))).resolves.toBeUndefined();
    expect(testServer.mailer.sentMessages.map(({ to }) => to)).toEqual([NEW_EMAIL, official.email]);
  });
});
