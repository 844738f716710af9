import {
  assignComplaint,
  createComplaint,
  followComplaint,
  getComplaint,
  rateComplaint,
  reopenComplaint,
  updateComplaintStatus,
} from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { complaintJobs } from '../../src/features/complaints/jobs';
import { buildComplaintRequest, buildResolution, buildStartOfWork, getEventStatuses } from '../support/complaints';

/** Submits a complaint. Returns the actions of `ComplaintModel`, performed on it through the API by `usersByActor`. */
export async function createComplaintDriver(testServer, usersByActor) {
  const getConnection = (actor) => usersByActor[actor].connection;
  const { id } = await createComplaint(getConnection('owner'), buildComplaintRequest());
  const acceptedRequests = [];

  async function sendRepeatable(sendRequest, actor, body) {
    await sendRequest(getConnection(actor), id, body);
    acceptedRequests.push(() => sendRequest(getConnection(actor), id, body));
  }

  return {
    assignOfficer: ({ actor, officer }) =>
      assignComplaint(getConnection(actor), id, { officerUid: usersByActor[officer].uid }),
    startWork: ({ actor }) => sendRepeatable(updateComplaintStatus, actor, buildStartOfWork()),
    resolveComplaint: ({ actor }) => sendRepeatable(updateComplaintStatus, actor, buildResolution()),
    reopenComplaint: ({ actor }) => sendRepeatable(reopenComplaint, actor, { id: randomUUID(), reason: 'Not fixed.' }),
    rateComplaint: ({ actor, rating }) => rateComplaint(getConnection(actor), id, { rating }),
    followComplaint: ({ actor }) => followComplaint(getConnection(actor), id),
    repeatRequest: async ({ index }) => acceptedRequests[index % acceptedRequests.length]?.(),
    advanceClock: async ({ hours }) => testServer.clock.advanceBy({ hours }),

    /** Runs each recurring job twice at once, as two instances can. */
    runJobs() {
      const jobs = complaintJobs.filter(({ schedule }) => schedule);
      return Promise.all([...jobs, ...jobs].map((job) => job.run(testServer, {})));
    },

    async readState() {
      const complaint = await getComplaint(getConnection('owner'), id);
      const escalationReasons = complaint.escalations.map(({ reason }) => reason).sort();
      return { ...complaint, statuses: getEventStatuses(complaint), escalationReasons };
    },

    async readNotificationTypes(actor) {
      const notifications = await testServer.database
        .selectFrom('notifications')
        .select('type')
        .where((eb) => eb.and({ complaintUuid: id, uid: usersByActor[actor].uid }))
        .orderBy('sequenceNo')
        .execute();
      return notifications.map(({ type }) => type);
    },
  };
}
