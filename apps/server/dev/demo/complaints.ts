import { createComplaintRequestSchema, type User } from '@civic/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/dependencies';
import { findArea, findCategory } from '../../src/features/city/queries';
import { commitTransition } from '../../src/features/complaints/commitTransition';
import { escalateOverdueComplaints } from '../../src/features/complaints/escalation';
import { saveRating } from '../../src/features/complaints/saveRating';
import { submitComplaint } from '../../src/features/complaints/submitComplaint';
import type { StatusChange } from '../../src/features/complaints/transitionComplaint';
import { addFollower } from '../../src/features/following/followers';
import { createFakeClock } from '../fakes/fakeClock';
import type { DemoUserLookup } from './accounts';
import { insertComplaintHistory } from './complaintHistory';
import { COMPLAINT_SCENARIOS, type ComplaintScenario } from './complaintScenarios';
import { uploadDemoPhoto } from './photos';

const MINUTES_BETWEEN_EVENTS = 97;
const CLOSED_AGE_HOURS = 8 * 24;
/** About 200 m. */
const POSITION_OFFSET_DEGREES = 0.002;

/** Runs each scenario through the production services on a clock set to its age. */
export async function createDemoComplaints(dependencies: Dependencies, getUser: DemoUserLookup): Promise<void> {
  let previousAgeHours = Infinity;
  for (const scenario of COMPLAINT_SCENARIOS) {
    // Lists are in insertion order, so the history is inserted between the scenarios.
    await insertComplaintHistory(dependencies, getUser, {
      minAgeHours: scenario.ageHours,
      maxAgeHours: previousAgeHours,
    });
    await runScenario(dependencies, getUser, scenario);
    previousAgeHours = scenario.ageHours;
  }
  await escalateOverdueComplaints(dependencies);
}

async function runScenario(base: Dependencies, getUser: DemoUserLookup, scenario: ComplaintScenario): Promise<void> {
  const clock = createFakeClock(subMinutes(base.clock.now(), scenario.ageHours * 60));
  const dependencies = { ...base, clock };
  const reporter = getUser(scenario.reporter);
  const id = await submitScenario(dependencies, reporter, scenario);

  async function applyChange(actor: User | 'system', change: StatusChange): Promise<void> {
    clock.advanceBy({ minutes: MINUTES_BETWEEN_EVENTS });
    await commitTransition(dependencies, id, { actor, change });
  }

  const { assignee, progressRemark, resolution, reopenReason, followers = [], rating } = scenario;
  for (const username of followers) await addFollower(dependencies, getUser(username).uid, id);
  if (!assignee) return;
  const officer = getUser(assignee);
  await applyChange(getUser('supervisor'), { toStatus: 'Assigned', assignedTo: officer.uid });
  if (progressRemark) await applyChange(officer, { toStatus: 'InProgress', remark: progressRemark });

  if (!resolution) return;
  const photoId = resolution.photoName && (await uploadDemoPhoto(dependencies, officer.uid, resolution.photoName));
  await applyChange(officer, { toStatus: 'Resolved', resolutionCode: 'fixed', remark: resolution.remark, photoId });
  if (rating) await saveRating(dependencies.database, reporter, id, { rating });
  if (reopenReason) await applyChange(reporter, { toStatus: 'Reopened', remark: reopenReason });

  if (scenario.ageHours < CLOSED_AGE_HOURS) return;
  clock.advanceBy({ days: 7 });
  await applyChange('system', { toStatus: 'Closed' });
}

async function submitScenario(
  dependencies: Dependencies,
  reporter: User,
  scenario: ComplaintScenario,
): Promise<string> {
  const { ageHours, photoName } = scenario;
  const category = await findCategory(dependencies.database, scenario.category);
  const area = await findArea(dependencies.database, scenario.areaId);
  if (!category || !area) throw new Error(`Invalid scenario: category=${scenario.category}, areaId=${scenario.areaId}`);

  // The schema drops the fields that this kind of complaint does not have.
  const request = createComplaintRequestSchema.parse({
    ...reporter,
    ...scenario,
    id: randomUUID(),
    kind: category.kind,
    qrPayload: scenario.binId,
    lat: area.lat + POSITION_OFFSET_DEGREES * Math.sin(ageHours),
    lng: area.lng + POSITION_OFFSET_DEGREES * Math.cos(ageHours),
    ...scenario.position,
    photoIds: photoName ? [await uploadDemoPhoto(dependencies, reporter.uid, photoName)] : [],
  });
  await submitComplaint(dependencies, reporter, request);
  return request.id;
}
