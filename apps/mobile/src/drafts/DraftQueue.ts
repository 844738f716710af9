import type { Clock } from '@civic/contract/phone';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '../device/deviceServices';
import type { PhotoDirectory } from '../device/photos';
import type { UserStorage } from '../session/userStorage';
import { ALREADY_RECEIVED_CODE, deliverDraft, type DeliveryOutcome } from './deliverDraft';
import {
  type Draft,
  DRAFT_FORMAT_VERSION,
  type DraftPayload,
  draftSchema,
  getEditStorageKey,
  getOrderingKey,
} from './draft';
import { type DraftRequestContext, hasComplaintArrived } from './draftRequests';

const KEY_PREFIX = 'draft.';
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

interface DraftQueueDependencies extends DraftRequestContext {
  userStorage: UserStorage;
  photoDirectory: PhotoDirectory;
  clock: Clock;
  eventReporter: DeviceServices['eventReporter'];
}

interface DraftQueueState {
  /** Oldest first. */
  drafts: Draft[];
  sendingIds: string[];
}

interface Submission {
  id: string;
  payload: DraftPayload;
  photoIds: string[];
}

/**
 * One user's unsent writes. Each is stored before its first attempt, and removed only when the server has it.
 * Drafts are sent concurrently, so that a slow upload delays no draft without photos. Uploads run one at a time.
 */
export class DraftQueue {
  readonly store: StoreApi<DraftQueueState>;
  private readonly deliveriesById = new Map<string, { abortController: AbortController; completion: Promise<void> }>();
  private readonly pauseCountsById = new Map<string, number>();
  private areUploadsPaused = false;
  private lastUpload: Promise<unknown> = Promise.resolve();
  private isStopped = false;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lastSequenceNo: number;

  constructor(private readonly dependencies: DraftQueueDependencies) {
    const drafts = sortDrafts(dependencies.userStorage.listValues(KEY_PREFIX, draftSchema));
    this.store = createStore<DraftQueueState>(() => ({ drafts, sendingIds: [] }));
    this.lastSequenceNo = drafts.at(-1)?.sequenceNo ?? 0;
  }

  /** Stores a new draft, or replaces the content of a paused one, and starts sending. Rejects if storing fails. */
  async submitDraft({ id, payload, photoIds }: Submission): Promise<void> {
    const previousDraft = this.findDraft(id);
    await this.saveDraft({
      version: DRAFT_FORMAT_VERSION,
      id,
      sequenceNo: previousDraft?.sequenceNo ?? ++this.lastSequenceNo,
      createdAt: previousDraft?.createdAt ?? this.dependencies.clock.now().toISOString(),
      payload,
      photos: photoIds.map(
        (photoId) => previousDraft?.photos.find((photo) => photo.id === photoId) ?? { id: photoId, isUploaded: false },
      ),
      attemptState:
        previousDraft && previousDraft.attemptState !== 'unattempted' ? 'editedAfterAttempt' : 'unattempted',
      refusal: null,
    });
    if (previousDraft) await this.dependencies.userStorage.removeValue(getEditStorageKey(id));
    this.pauseCountsById.delete(id);
    void this.sendDrafts();
  }

  /** Attempts every unrefused draft, and again after `retryDelayMs` if any stays unsent. Never rejects. */
  async sendDrafts(retryDelayMs = FIRST_RETRY_DELAY_MS): Promise<void> {
    this.retryDelayMs = retryDelayMs;
    const orderingKeys = new Set(this.store.getState().drafts.map(getOrderingKey));
    await Promise.all([...orderingKeys].map((orderingKey) => this.sendNextDraft(orderingKey)));
  }

  async retryDraft(id: string): Promise<void> {
    if (this.findDraft(id)?.refusal) await this.updateDraft(id, { refusal: null });
    await this.sendDrafts();
  }

  async deleteDraft(id: string): Promise<void> {
    this.addPause(id);
    await this.removeDraft(id).finally(() => this.resumeDraft(id));
  }

  /**
   * Keeps a complaint draft from being sent until `submitDraft`, or one `resumeDraft` for each call, so that it can be edited.
   * Resolves with false if the server already has the complaint.
   */
  async pauseDraft(id: string): Promise<boolean> {
    this.addPause(id);
    const attemptState = this.findDraft(id)?.attemptState;
    if (attemptState === undefined) return false;
    // If the look-up fails, deliverDraft repeats it before it sends the edit.
    const hasArrived =
      attemptState !== 'unattempted' && (await hasComplaintArrived(this.dependencies, id).catch(() => false));
    if (!hasArrived) return true;

    if (attemptState === 'attempted') await this.removeDraft(id);
    else await this.updateDraft(id, { refusal: { code: ALREADY_RECEIVED_CODE } });
    return false;
  }

  resumeDraft(id: string): void {
    const pauseCount = this.pauseCountsById.get(id) ?? 0;
    if (pauseCount > 1) this.pauseCountsById.set(id, pauseCount - 1);
    else this.pauseCountsById.delete(id);
    void this.sendDrafts();
  }

  /** Interrupts and holds the drafts that have a photo to upload, until the returned function is called. */
  pauseUploads(): () => void {
    this.areUploadsPaused = true;
    for (const { id } of this.store.getState().drafts.filter(needsUpload)) this.endDelivery(id);
    return () => {
      this.areUploadsPaused = false;
      void this.sendDrafts();
    };
  }

  /** After this call the queue stores nothing and sends nothing. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    for (const id of this.store.getState().sendingIds) this.endDelivery(id);
  }

  /** Sends the unrefused drafts that have `orderingKey` in order, until one stays unsent. */
  private async sendNextDraft(orderingKey: string): Promise<void> {
    const draft = this.store
      .getState()
      .drafts.find((candidate) => !candidate.refusal && getOrderingKey(candidate) === orderingKey);
    if (!draft || this.isStopped || this.pauseCountsById.has(draft.id)) return;
    if (this.areUploadsPaused && needsUpload(draft)) return;
    const runningDelivery = this.deliveriesById.get(draft.id);
    if (runningDelivery) return runningDelivery.completion;

    const abortController = new AbortController();
    const completion = this.sendDraft(draft, abortController.signal)
      // deliverDraft handles request errors, so this is a storage failure or a bug. The draft stays for the next attempt.
      .catch((error: unknown): DeliveryOutcome => {
        if (!abortController.signal.aborted) this.dependencies.eventReporter?.recordCrash('nonFatal', error);
        return 'pending';
      })
      .then(async (outcome) => {
        if (abortController.signal.aborted) return;
        this.endDelivery(draft.id);
        if (outcome === 'pending') this.scheduleRetry();
        else await this.sendNextDraft(orderingKey);
      });
    this.deliveriesById.set(draft.id, { abortController, completion });
    this.store.setState({ sendingIds: [...this.deliveriesById.keys()] });
    return completion;
  }

  private async sendDraft(draft: Draft, signal: AbortSignal): Promise<DeliveryOutcome> {
    const context = {
      ...this.dependencies,
      connection: { ...this.dependencies.connection, signal },
      queueUpload: (upload: () => Promise<unknown>): Promise<unknown> => {
        this.lastUpload = this.lastUpload.then(upload, upload);
        return this.lastUpload;
      },
      updateDraft: async (changes: Partial<Draft>): Promise<Draft> => {
        if (signal.aborted) throw new Error(`Delivery was aborted: id=${draft.id}`);
        return this.updateDraft(draft.id, changes);
      },
    };
    const outcome = await deliverDraft(context, draft);
    if (outcome !== 'sent' || signal.aborted) return outcome;

    // If the process was killed during an edit, the unedited draft has been sent, and the user must be told.
    if (this.dependencies.userStorage.hasValue(getEditStorageKey(draft.id)))
      await this.updateDraft(draft.id, { refusal: { code: ALREADY_RECEIVED_CODE } });
    else await this.removeDraft(draft.id);
    return outcome;
  }

  private addPause(id: string): void {
    this.pauseCountsById.set(id, (this.pauseCountsById.get(id) ?? 0) + 1);
    this.endDelivery(id);
  }

  /** Aborts the delivery's request, if it still has one. */
  private endDelivery(id: string): void {
    this.deliveriesById.get(id)?.abortController.abort();
    this.deliveriesById.delete(id);
    this.store.setState({ sendingIds: [...this.deliveriesById.keys()] });
  }

  private scheduleRetry(): void {
    const nextDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => void this.sendDrafts(nextDelayMs), this.retryDelayMs);
  }

  private findDraft(id: string): Draft | undefined {
    return this.store.getState().drafts.find((draft) => draft.id === id);
  }

  private async updateDraft(id: string, changes: Partial<Draft>): Promise<Draft> {
    const draft = this.findDraft(id);
    if (!draft) throw new Error(`Draft does not exist: id=${id}`);
    return this.saveDraft({ ...draft, ...changes });
  }

  private async saveDraft(draft: Draft): Promise<Draft> {
    if (this.isStopped) throw new Error(`Draft queue is stopped: id=${draft.id}`);
    await this.dependencies.userStorage.setValue(KEY_PREFIX + draft.id, draft);
    this.store.setState(({ drafts }) => ({
      drafts: sortDrafts([...drafts.filter(({ id }) => id !== draft.id), draft]),
    }));
    return draft;
  }

  private async removeDraft(id: string): Promise<void> {
    const { userStorage, photoDirectory } = this.dependencies;
    const photos = this.findDraft(id)?.photos ?? [];
    await Promise.all([userStorage.removeValue(KEY_PREFIX + id), userStorage.removeValue(getEditStorageKey(id))]);
    this.store.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.id !== id) }));
    for (const photo of photos) photoDirectory.deletePhoto(photo.id);
  }
}

function needsUpload({ photos }: Draft): boolean {
  return photos.some(({ isUploaded }) => !isUploaded);
}

function sortDrafts(drafts: Draft[]): Draft[] {
  return drafts.sort((first, second) => first.sequenceNo - second.sequenceNo);
}
