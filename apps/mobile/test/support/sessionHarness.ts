import { openSessionStore } from '../../src/session/sessionStore';
import { saveSession } from '../../src/session/storedSession';
import { buildIssueContent } from './api';
import { createFakeDevice, PHOTO_URI } from './fakeDevice';

const openStores = [];

afterEach(() => {
  for (const store of openStores.splice(0)) store.getState().closeStore();
});

/** Runs the app's session and draft queue on a fake device, without screens. */
export async function startSessionHarness(session, device = createFakeDevice()) {
  let store;
  const harness = {
    device,
    getState: () => store.getState(),
    getQueue: () => store.getState().account.draftQueue,
    getDrafts: () => harness.getQueue().store.getState().drafts,
    sendDrafts: () => store.getState().account?.draftQueue.sendDrafts(),

    /** Discards everything in memory, as a killed process would, and loads the stored state. */
    async restart() {
      store?.getState().closeStore();
      store = await openSessionStore(device.services);
      openStores.push(store);
    },

    /** Stores a draft and returns its id without waiting for the attempt that follows. */
    async submitDraft(payload, { photoCount = 0, id = crypto.randomUUID() } = {}) {
      const { photoDirectory, draftQueue } = store.getState().account;
      const photoIds = Array.from({ length: photoCount }, () => crypto.randomUUID());
      for (const photoId of photoIds) await photoDirectory.importPhoto(PHOTO_URI, photoId);
      await draftQueue.submitDraft({ id, payload, photoIds });
      return id;
    },

    waitUntilIdle() {
      const queueStore = harness.getQueue().store;
      return new Promise((resolve) => {
        function resolveIfIdle() {
          if (queueStore.getState().sendingIds.length === 0) resolve();
        }
        queueStore.subscribe(resolveIfIdle);
        resolveIfIdle();
      });
    },

    /** Stores an issue draft, waits for its first attempt to end, and returns its id. */
    async attemptIssue({ photoCount, id, ...content } = {}) {
      const draftId = await harness.submitDraft(
        { type: 'complaint', content: buildIssueContent(content) },
        { photoCount, id },
      );
      await harness.waitUntilIdle();
      return draftId;
    },
  };
  await saveSession(device.services, session);
  await harness.restart();
  return harness;
}
