import { correctComplaint, listStaffComplaints, updateComplaintStatus } from '@civic/contract';
import { expect } from 'vitest';
import { buildResolution, createAssignedComplaint, createRegisteredComplaint, getItemIds } from '../support/complaints';
import { test } from '../support/testServer';
import { createSupervisor } from '../support/users';

test.for(['road', 'please', 'drain', 'drain/culvert', 'street-light', '12-3/4'])(
  'finds %s in a description with no spaces around punctuation',
  async (search, { testServer }) => {
    const description = 'Water on the road.Please clear the drain/culvert by the street light at D.No.12-3/4';
    const { complaint } = await createRegisteredComplaint(testServer, { description });
    const { connection } = await createSupervisor(testServer);

    expect(getItemIds(await listStaffComplaints(connection, { search }))).toEqual([complaint.id]);
  },
);

test('finds Telugu words that have a case ending in the description', async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer, { description: 'మా వీధిలో చెత్తను తీయలేదు' });
  await createRegisteredComplaint(testServer, { description: 'మా వీధిలో దీపం వెలగడం లేదు' });
  const { connection } = await createSupervisor(testServer);

  expect(getItemIds(await listStaffComplaints(connection, { search: 'వీధి చెత్త' }))).toEqual([complaint.id]);
});

test.for(['వ', 'వీధి hospital', 'వీధి ,', 'వీధి, చెత్త', 'బస్\u200cస్టాప్', '5వ వీధి', 'విశాఖపట్నంమహానగరపాలకసంస్థ'])(
  'finds the Telugu search %s',
  async (search, { testServer }) => {
    const description = '5వ వీధిలో hospital బస్\u200cస్టాప్\u200cలో చెత్తను విశాఖపట్నంమహానగరపాలకసంస్థవారు తీయలేదు';
    const { complaint } = await createRegisteredComplaint(testServer, { description });
    await createRegisteredComplaint(testServer, { description: 'A pothole by the hospital.' });
    const { connection } = await createSupervisor(testServer);

    expect(getItemIds(await listStaffComplaints(connection, { search }))).toEqual([complaint.id]);
  },
);

test.for(['drain', 'కాలువ'])('finds %s in open and resolved complaints', async (search, { testServer }) => {
  const description = 'Blocked drain. కాలువలో చెత్త';
  const {
    supervisor,
    officer,
    complaint: resolvedComplaint,
  } = await createAssignedComplaint(testServer, { description });
  await updateComplaintStatus(officer.connection, resolvedComplaint.id, buildResolution());
  const { complaint: openComplaint } = await createRegisteredComplaint(testServer, { description });

  const page = await listStaffComplaints(supervisor.connection, { search });

  expect(getItemIds(page)).toEqual([openComplaint.id, resolvedComplaint.id]);
});

test.for([{ wardNo: 7 }, { category: 'pothole' }, { status: 'Assigned' }])(
  'searches within the filter %j',
  async (filter, { testServer }) => {
    const { supervisor, complaint } = await createAssignedComplaint(testServer, { category: 'pothole' });
    await correctComplaint(supervisor.connection, complaint.id, { wardNo: 7 });
    await createRegisteredComplaint(testServer);

    const page = await listStaffComplaints(supervisor.connection, { ...filter, search: 'park' });

    expect(getItemIds(page)).toEqual([complaint.id]);
  },
);
