import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/testServer';
import { createCitizen, createOfficial, createSupervisor } from '../support/users';
import { createComplaintDriver } from './complaintDriver';
import { ACTORS, ComplaintModel, OFFICERS } from './complaintModel';

/** A change of the seed or the weights must still reach each of these. */
const EXPECTED_COVERAGE = [
  ...['forbidden', 'notFound', 'invalidTransition', 'complaintNotResolved', 'complaintNotOpen'],
  ...['reopenLimitReached', 'reopenWindowExpired', 'overdue', 'secondReopen', 'closingSoon', 'Closed'],
];

/** Prefers `usualActors`, because a sequence of refused actions never reaches the later states. */
function createActorArbitrary(...usualActors) {
  return fc.oneof({ weight: 3, arbitrary: fc.constantFrom(...usualActors) }, fc.constantFrom(...ACTORS));
}

function createWeightedAction(name, weight, fields = {}) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...fields }) };
}

const actionArbitrary = fc.oneof(
  createWeightedAction('assignOfficer', 3, {
    actor: createActorArbitrary('supervisor'),
    officer: fc.constantFrom(...OFFICERS),
  }),
  createWeightedAction('startWork', 2, { actor: createActorArbitrary('supervisor', ...OFFICERS) }),
  createWeightedAction('resolveComplaint', 5, { actor: createActorArbitrary('supervisor', ...OFFICERS) }),
  createWeightedAction('reopenComplaint', 3, { actor: createActorArbitrary('owner') }),
  createWeightedAction('rateComplaint', 2, {
    actor: createActorArbitrary('owner'),
    rating: fc.integer({ min: 1, max: 5 }),
  }),
  createWeightedAction('followComplaint', 1, { actor: createActorArbitrary('neighbour') }),
  createWeightedAction('repeatRequest', 2, { index: fc.nat(5) }),
  createWeightedAction('advanceClock', 2, { hours: fc.constantFrom(1, 24, 143, 144, 145, 167, 168) }),
  createWeightedAction('runJobs', 3),
);

test('any sequence of actions has the outcomes of the model', { timeout: 300_000 }, async ({ testServer }) => {
  const usersByActor = {
    owner: await createCitizen(testServer),
    neighbour: await createCitizen(testServer),
    firstOfficer: await createOfficial(testServer),
    secondOfficer: await createOfficial(testServer),
    supervisor: await createSupervisor(testServer),
  };
  const coverage = [];

  const property = fc.asyncProperty(fc.array(actionArbitrary, { maxLength: 60, size: 'max' }), async (actions) => {
    // Starts a new window of each rate limit.
    testServer.clock.advanceBy({ hours: 1 });
    const driver = await createComplaintDriver(testServer, usersByActor);
    const model = new ComplaintModel();

    for (const action of actions) {
      const errorCode = model[action.name](action);
      const request = driver[action.name](action);
      await (errorCode ? expect(request).rejects.toMatchObject({ code: errorCode }) : request);
      expect(await driver.readState()).toMatchObject(model.getState());
      coverage.push(errorCode);
    }
    for (const actor of ACTORS) {
      expect(await driver.readNotificationTypes(actor), actor).toEqual(model.notificationTypesByActor[actor]);
    }
    coverage.push(model.status, ...model.escalationReasons, ...model.notificationTypesByActor.owner);
  });

  await fc.assert(property, { seed: 20270129, numRuns: 30 });
  expect(EXPECTED_COVERAGE.filter((outcome) => !coverage.includes(outcome))).toEqual([]);
});
