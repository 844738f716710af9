import { signOut } from '@civic/contract';
import { waitFor } from '@testing-library/react-native';
import { buildIssueContent, createCitizen, listServerComplaints, signInUser } from '../support/api';
import { createFakeDevice, dropResponse, failRequest, injectFault, PHOTO_URI } from '../support/fakeDevice';
import { startSessionHarness } from '../support/sessionHarness';

async function startCitizenSession(settings = {}) {
  const citizen = await createCitizen();
  const harness = await startSessionHarness(citizen, createFakeDevice(settings));
  return { citizen, harness, device: harness.device };
}

async function listPhotoCounts(citizen) {
  return (await listServerComplaints(citizen)).map(({ id, photoUrls }) => [id, photoUrls.length]);
}

function countRequests(device, requestLine) {
  return device.requestLines.filter((line) => line === requestLine).length;
}

async function attemptWithRevokedSession() {
  const { citizen, harness } = await startCitizenSession();
  await signOut(citizen.connection);
  const id = await harness.attemptIssue({ photoCount: 1 });
  await waitFor(() => expect(harness.getState().isRevoked).toBe(true));
  return { citizen, harness, id };
}

describe('a draft arrives exactly once with its photos', () => {
  test('after an app restart', async () => {
    const { citizen, harness, device } = await startCitizenSession({ network: 'offline' });
    const id = await harness.attemptIssue({ photoCount: 2 });

    device.settings.setState({ network: 'online' });
    await harness.restart();
    await harness.sendDrafts();

    expect(await listPhotoCounts(citizen)).toEqual([[id, 2]]);
  });

  test('after a lost response', async () => {
    const { citizen, harness, device } = await startCitizenSession();
    const removeFault = injectFault(device, 'POST /complaints', dropResponse);
    const id = await harness.attemptIssue({ photoCount: 2 });

    removeFault();
    await harness.sendDrafts();

    expect(await listPhotoCounts(citizen)).toEqual([[id, 2]]);
    expect(harness.getDrafts()).toEqual([]);
  });

  test('after a failure between two uploads, without repeating the first', async () => {
    const { citizen, harness, device } = await startCitizenSession();
    const fault = jest.fn(failRequest).mockImplementationOnce((sendRequest) => sendRequest());
    const removeFault = injectFault(device, 'POST /photos', fault);
    const id = await harness.attemptIssue({ photoCount: 2 });

    removeFault();
    device.requestLines.length = 0;
    await harness.restart();
    await harness.sendDrafts();

    expect(await listPhotoCounts(citizen)).toEqual([[id, 2]]);
    expect(countRequests(device, 'POST /photos')).toBe(1);
  });

  test('after a revoked session and a new sign-in', async () => {
    const { citizen, harness, id } = await attemptWithRevokedSession();
    const newSession = await signInUser(citizen.user.username);

    await harness.getState().startSession(newSession);
    await harness.sendDrafts();

    expect(await listPhotoCounts(newSession)).toEqual([[id, 1]]);
  });

  test('after the server has deleted its upload', async () => {
    const { citizen, harness, device } = await startCitizenSession();
    const fault = jest.fn((sendRequest) => sendRequest()).mockResolvedValueOnce(Response.json({ id: '', url: '' }));
    injectFault(device, 'POST /photos', fault);

    const id = await harness.attemptIssue({ photoCount: 1 });

    expect(await listPhotoCounts(citizen)).toEqual([[id, 1]]);
  });

  test('from storage in format version 1', async () => {
    const { citizen, harness, device } = await startCitizenSession();
    const [id, photoId] = [crypto.randomUUID(), crypto.randomUUID()];
    device.disk[`photos/${citizen.user.uid}/${photoId}`] = PHOTO_URI;
    device.disk[`storage/user.${citizen.user.uid}.draft.${id}`] = `{
      "version": 1, "id": "${id}", "sequenceNo": 1, "createdAt": "2027-01-08T10:00:00.000Z",
      "payload": { "type": "complaint", "content":
        { "kind": "issue", "category": "pothole", "description": "A deep pothole.", "lat": 17.74, "lng": 83.33 } },
      "photos": [{ "id": "${photoId}", "isUploaded": false }], "attemptState": "unattempted", "refusal": null
    }`;

    await harness.restart();
    await harness.sendDrafts();

    expect(await listPhotoCounts(citizen)).toEqual([[id, 1]]);
  });
});

test('never sends a draft as another user', async () => {
  const { harness } = await attemptWithRevokedSession();
  const otherCitizen = await createCitizen();

  await harness.getState().startSession(otherCitizen);
  await harness.sendDrafts();

  expect(harness.getDrafts()).toEqual([]);
  expect(await listServerComplaints(otherCitizen)).toEqual([]);
});

test('retries a photo upload 3 times, then keeps the draft', async () => {
  const { harness, device } = await startCitizenSession();
  injectFault(device, 'POST /photos', failRequest);

  await harness.attemptIssue({ photoCount: 1 });

  expect(countRequests(device, 'POST /photos')).toBe(4);
  expect(harness.getDrafts()).toMatchObject([{ refusal: null }]);
});

test.each([200, 403, 429, 500, 503])('keeps retrying after an HTML response with status %i', async (status) => {
  const { harness, device } = await startCitizenSession();
  injectFault(device, 'POST /complaints', () => new Response('<html></html>', { status }));

  await harness.attemptIssue();

  expect(harness.getDrafts()).toMatchObject([{ refusal: null }]);
});

test('retries on a timer whose delay doubles', async () => {
  const { harness, device } = await startCitizenSession();
  injectFault(device, 'POST /complaints', failRequest);
  jest.useFakeTimers();
  await harness.attemptIssue();

  await jest.advanceTimersByTimeAsync(5_000 + 10_000 + 20_000);

  expect(countRequests(device, 'POST /complaints')).toBe(4);
});

test('keeps a refused draft with the reason', async () => {
  const { harness } = await startCitizenSession();

  await harness.attemptIssue({ category: 'unknown' });

  expect(harness.getDrafts()).toMatchObject([{ refusal: { code: 'invalidInput', fieldErrorCode: 'unknownCategory' } }]);
});

test('refuses a draft whose photo file is missing', async () => {
  const { harness } = await startCitizenSession();
  const payload = { type: 'complaint', content: buildIssueContent() };

  await harness.getQueue().submitDraft({ id: crypto.randomUUID(), payload, photoIds: [crypto.randomUUID()] });
  await harness.waitUntilIdle();

  expect(harness.getDrafts()[0].refusal).toEqual({ code: 'missingPhoto', fieldErrorCode: 'unreadablePhoto' });
});

describe('crash reports', () => {
  async function startMonitoredSession(settings) {
    const device = createFakeDevice(settings);
    const recordCrash = jest.fn();
    device.services.eventReporter = { recordCrash };
    return { recordCrash, harness: await startSessionHarness(await createCitizen(), device) };
  }

  test('records an unexpected delivery error as a non-fatal crash', async () => {
    const { harness, recordCrash } = await startMonitoredSession();
    const error = new TypeError('Injected error');
    harness.getState().account.photoDirectory.readPhoto = () => Promise.reject(error);

    await harness.attemptIssue({ photoCount: 1 });

    expect(recordCrash.mock.calls).toEqual([['nonFatal', error]]);
  });

  test('records no crash for a network failure', async () => {
    const { harness, recordCrash } = await startMonitoredSession({ network: 'offline' });

    await harness.attemptIssue();

    expect(recordCrash).not.toHaveBeenCalled();
  });
});

test('sends the draft that follows a refused one', async () => {
  const { citizen, harness, device } = await startCitizenSession({ network: 'offline' });
  await harness.attemptIssue({ category: 'unknown' });
  const id = await harness.attemptIssue();

  device.settings.setState({ network: 'online' });
  await harness.sendDrafts();

  expect(await listPhotoCounts(citizen)).toEqual([[id, 0]]);
});

test("deletes a sent draft's photos from the phone", async () => {
  const { harness } = await startCitizenSession();

  await harness.attemptIssue({ photoCount: 1 });

  expect(harness.getState().account.photoDirectory.listPhotoIds()).toEqual([]);
});

describe('during a stalled upload', () => {
  async function startStalledUpload() {
    const { citizen, harness, device } = await startCitizenSession();
    injectFault(device, 'POST /photos', () => new Promise(() => undefined));
    const id = await harness.submitDraft({ type: 'complaint', content: buildIssueContent() }, { photoCount: 1 });
    await waitFor(() => expect(device.requestLines).toContain('POST /photos'));
    return { citizen, harness, id };
  }

  test('sends a later draft that has no photo', async () => {
    const { citizen, harness } = await startStalledUpload();

    const id = await harness.submitDraft({ type: 'complaint', content: buildIssueContent() });

    await waitFor(async () => expect(await listPhotoCounts(citizen)).toEqual([[id, 0]]));
  });

  test('lets the user remove the photo', async () => {
    const { citizen, harness, id } = await startStalledUpload();

    await harness.getQueue().pauseDraft(id);
    await harness.attemptIssue({ id });

    expect(await listPhotoCounts(citizen)).toEqual([[id, 0]]);
  });
});

describe('editing an attempted draft', () => {
  test('keeps an earlier offline edit if the complaint has arrived', async () => {
    const { harness, device } = await startCitizenSession();
    injectFault(device, 'POST /complaints', dropResponse);
    const id = await harness.attemptIssue();
    device.settings.setState({ network: 'offline' });
    await harness.getQueue().pauseDraft(id);
    await harness.attemptIssue({ id, description: 'The edited description.' });
    device.settings.setState({ network: 'online' });

    await harness.getQueue().pauseDraft(id);

    expect(harness.getDrafts()).toMatchObject([{ refusal: { code: 'alreadyReceived' } }]);
  });

  test('stays paused until each pause has ended', async () => {
    const { harness, device } = await startCitizenSession();
    device.settings.setState({ network: 'offline' });
    const id = await harness.attemptIssue();
    await Promise.all([harness.getQueue().pauseDraft(id), harness.getQueue().pauseDraft(id)]);
    device.settings.setState({ network: 'online' });

    harness.getQueue().resumeDraft(id);
    await harness.sendDrafts();

    expect(harness.getDrafts()).toMatchObject([{ id }]);
  });

  test('is declined if the complaint has arrived', async () => {
    const { harness, device } = await startCitizenSession();
    injectFault(device, 'POST /complaints', dropResponse);
    const id = await harness.attemptIssue();

    expect(await harness.getQueue().pauseDraft(id)).toBe(false);
  });

  test('reports an offline edit of a complaint that had arrived', async () => {
    const { harness, device } = await startCitizenSession();
    const removeFault = injectFault(device, 'POST /complaints', dropResponse);
    const id = await harness.attemptIssue();
    device.settings.setState({ network: 'offline' });
    await harness.getQueue().pauseDraft(id);
    await harness.attemptIssue({ id, description: 'The edited description.' });

    removeFault();
    device.settings.setState({ network: 'online' });
    await harness.sendDrafts();

    expect(harness.getDrafts()).toMatchObject([{ refusal: { code: 'alreadyReceived' } }]);
  });
});
