import { signOut } from '@civic/contract';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { createCitizen, listServerComplaints, signInUser } from '../support/api';
import { dropResponse, failRequest } from '../support/fakeDevice';
import { startSessionHarness } from '../support/sessionHarness';

const FAULTS = {
  none: (sendRequest) => sendRequest(),
  requestLost: failRequest,
  responseLost: dropResponse,
  serverError: () => new Response('Bad gateway', { status: 502 }),
  /** The server handles the request, and the app stores nothing more until it restarts. */
  processKilled(sendRequest, harness) {
    harness.getQueue().stop();
    harness.isKilled = true;
    return sendRequest();
  },
};

const arbitraryFaultNames = fc.array(fc.constantFrom(...Object.keys(FAULTS)), { minLength: 5, maxLength: 30 });
const arbitrarySteps = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: fc.record({ type: fc.constant('submit'), photoCount: fc.nat(3) }) },
    { weight: 4, arbitrary: fc.record({ type: fc.constantFrom('submitInvalid', 'send', 'restart', 'revoke') }) },
  ),
  { minLength: 3, maxLength: 10 },
);

/** Revokes the session, lets another user use the phone, and returns the citizen's new session. */
async function revokeAndSignInAgain(harness, citizen, otherCitizen) {
  await signOut(citizen.connection);
  harness.getState().connection.onInvalidSession();
  await waitFor(() => expect(harness.getState().isRevoked).toBe(true));
  await harness.getState().startSession(otherCitizen);
  await harness.sendDrafts();
  const newSession = await signInUser(citizen.user.username);
  await harness.getState().startSession(newSession);
  return newSession;
}

test('every valid draft arrives exactly once with its photos after any sequence of faults', async () => {
  const otherCitizen = await createCitizen();

  const property = fc.asyncProperty(arbitrarySteps, arbitraryFaultNames, async (steps, faultNames) => {
    let citizen = await createCitizen();
    const harness = await startSessionHarness(citizen);
    const remainingFaultNames = [...faultNames];
    harness.device.interceptRequest = (_line, sendRequest) =>
      FAULTS[remainingFaultNames.shift() ?? 'none'](sendRequest, harness);
    const expectedComplaints = [];

    for (const [index, { type, photoCount }] of steps.entries()) {
      if (type === 'submit') {
        const description = `Complaint of step ${index}`;
        expectedComplaints.push([description, photoCount]);
        await harness.attemptIssue({ description, photoCount });
      }
      if (type === 'submitInvalid') await harness.attemptIssue({ category: 'unknown' });
      if (type === 'send') await harness.sendDrafts();
      if (type === 'restart' || harness.isKilled) await harness.restart();
      harness.isKilled = false;
      if (type === 'revoke') citizen = await revokeAndSignInAgain(harness, citizen, otherCitizen);
    }
    remainingFaultNames.length = 0;
    await harness.restart();
    await harness.sendDrafts();

    const complaints = await listServerComplaints(citizen);
    expect(complaints.map(({ description, photoUrls }) => [description, photoUrls.length]).sort()).toEqual(
      expectedComplaints,
    );
    expect(harness.getDrafts().filter(({ refusal }) => refusal === null)).toEqual([]);
    expect(await listServerComplaints(otherCitizen)).toEqual([]);
  });

  await fc.assert(property, { seed: 20270108, numRuns: 25 });
});
