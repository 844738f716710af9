import type { Clock } from '@civic/contract';
import { createStore, type StoreApi } from 'zustand';
import type { PhotoDirectory } from '../device/photos';
import type { UserStorage } from '../session/userStorage';
import { deliverDraft } from './deliverDraft';
import { type Draft, DRAFT_FORMAT_VERSION, type DraftPayload, draftSchema, getOrderingKey } from './draft';
import { type DraftServer, hasComplaintArrived } from './draftRequests';

const KEY_PREFIX = 'draft.';
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

interface DraftQueueDependencies extends DraftServer {
  userStorage: UserStorage;
  photoDirectory: PhotoDirectory;
  clock: Clock;
}

interface DraftQueueState {
  /** Oldest first. */
  drafts: Draft[];
  /** The drafts that are being sent, or whose turn in the running pass is still to come. */
  sendingIds: string[];
}

interface Submission {
  id: string;
  payload: DraftPayload;
  photoIds: string[];
}

/** One user's unsent writes. Each is stored before its first attempt, and removed only when the server has it. */
export class DraftQueue {
  readonly store: StoreApi<DraftQueueState>;
  private readonly pausedIds = new Set<string>();
  /** The tail of the chain of sending passes, which run one at a time. */
  private lastPass: Promise<void> = Promise.resolve();
  private isPassQueued = false;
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
    const previous = this.findDraft(id);
    await this.saveDraft({
      version: DRAFT_FORMAT_VERSION,
      id,
      sequenceNo: previous?.sequenceNo ?? ++this.lastSequenceNo,
      createdAt: previous?.createdAt ?? this.dependencies.clock.now().toISOString(),
      payload,
      photos: photoIds.map(
        (photoId) => previous?.photos.find((photo) => photo.id === photoId) ?? { id: photoId, isUploaded: false },
      ),
      attemptState: previous && previous.attemptState !== 'unattempted' ? 'editedAfterAttempt' : 'unattempted',
      refusal: null,
    });
    this.resumeDraft(id);
  }

  /** Attempts every unrefused draft, and again after `retryDelayMs` if any stays unsent. Never rejects. */
  sendDrafts(retryDelayMs = FIRST_RETRY_DELAY_MS): Promise<void> {
    this.retryDelayMs = retryDelayMs;
    this.store.setState({ sendingIds: this.listSendableIds() });
    if (!this.isPassQueued) this.lastPass = this.lastPass.then(() => this.runPass());
    this.isPassQueued = true;
    return this.lastPass;
  }

  async retryDraft(id: string): Promise<void> {
    await this.updateDraft(id, { refusal: null });
    await this.sendDrafts();
  }

  async deleteDraft(id: string): Promise<void> {
    const { userStorage, photoDirectory } = this.dependencies;
    const photos = this.findDraft(id)?.photos ?? [];
    await userStorage.removeValue(KEY_PREFIX + id);
    this.store.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.id !== id) }));
    for (const photo of photos) photoDirectory.deletePhoto(photo.id);
  }

  /**
   * Keeps a complaint draft from being sent until `submitDraft` or `resumeDraft`, so that it can be edited.
   * Resolves with false if the server already has the complaint.
   */
  async pauseDraft(id: string): Promise<boolean> {
    this.pausedIds.add(id);
    if (this.store.getState().sendingIds.includes(id)) await this.lastPass;
    const draft = this.findDraft(id);
    if (!draft) return false;
    // If the look-up fails, deliverDraft repeats it before it sends the edit.
    const hasArrived =
      draft.attemptState !== 'unattempted' && (await hasComplaintArrived(this.dependencies, id).catch(() => false));
    if (hasArrived) await this.deleteDraft(id);
    return !hasArrived;
  }

  resumeDraft(id: string): void {
    this.pausedIds.delete(id);
    void this.sendDrafts();
  }

  /** After this call the queue stores nothing and starts no further step. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runPass(): Promise<void> {
    this.isPassQueued = false;
    clearTimeout(this.retryTimer);
    const blockedKeys = new Set<string>();
    const ids = this.listSendableIds();
    this.store.setState({ sendingIds: ids });
    for (const id of ids) {
      const draft = this.findDraft(id);
      if (draft && !this.pausedIds.has(id) && !blockedKeys.has(getOrderingKey(draft))) {
        // A storage failure leaves the draft as it was, for the next pass.
        const outcome = await this.sendDraft(draft).catch(() => 'pending');
        if (outcome === 'pending') blockedKeys.add(getOrderingKey(draft));
      }
      this.store.setState(({ sendingIds }) => ({ sendingIds: sendingIds.filter((sendingId) => sendingId !== id) }));
    }
    if (blockedKeys.size > 0) this.scheduleRetry();
  }

  private async sendDraft(draft: Draft): ReturnType<typeof deliverDraft> {
    const context = {
      ...this.dependencies,
      updateDraft: (changes: Partial<Draft>) => this.updateDraft(draft.id, changes),
    };
    const outcome = this.isStopped ? 'pending' : await deliverDraft(context, draft);
    if (outcome === 'sent' && !this.isStopped) await this.deleteDraft(draft.id);
    return outcome;
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const nextDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => void this.sendDrafts(nextDelayMs), this.retryDelayMs);
  }

  private listSendableIds(): string[] {
    const { drafts } = this.store.getState();
    return drafts.filter(({ id, refusal }) => refusal === null && !this.pausedIds.has(id)).map(({ id }) => id);
  }

  private findDraft(id: string): Draft | undefined {
    return this.store.getState().drafts.find((draft) => draft.id === id);
  }

  /** Rejects if the draft has been deleted, which ends a running delivery at its next step. */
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
}

function sortDrafts(drafts: Draft[]): Draft[] {
  return drafts.sort((first, second) => first.sequenceNo - second.sequenceNo);
}
