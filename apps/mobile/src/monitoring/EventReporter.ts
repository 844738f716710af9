import { type Clock, type Connection, REQUEST_TIMEOUT_MS } from '@civic/contract/phone';
import { millisecondsInHour } from 'date-fns/constants';
import * as z from 'zod';
import { describeError } from './describeError';
import { batchSchema, type Crash, eventSchema, type SubmitAction } from './events';

/** Opening a TLS connection costs more data than a batch does. A crash does not wait for this interval. */
const MIN_SEND_INTERVAL_MS = millisecondsInHour;
const MAX_DISTINCT_CRASH_COUNT = 10;

const stateSchema = z.object({ lastSentAtMs: z.number(), items: batchSchema.shape.items });

export interface EventReporterDependencies {
  url: string;
  fetch: Connection['fetch'];
  clock: Clock;
  runtime: { appVersion: string | undefined; platform: string; osVersion: string };
  /** Synchronous, because the process ends right after a fatal error. Both methods can throw. */
  file: { textSync: () => string; write: (text: string) => void };
}

/** Counts screen, submit and crash events, and sends the counts in batches. No method throws or waits for the network. */
export class EventReporter {
  private state: z.infer<typeof stateSchema>;
  private route = '/';
  /** Its signal is aborted while sending is paused. */
  private pauseController = new AbortController();

  constructor(private readonly dependencies: EventReporterDependencies) {
    try {
      this.state = stateSchema.parse(JSON.parse(dependencies.file.textSync()));
    } catch {
      this.state = { lastSentAtMs: 0, items: [] };
    }
  }

  /** `route` also becomes the route of the events that follow. */
  recordScreen(route: string): void {
    this.route = route;
    this.countEvent({ type: 'screen', route });
  }

  recordSubmit(action: SubmitAction): void {
    this.countEvent({ type: 'submit', route: this.route, action });
  }

  recordCrash(kind: Crash['kind'], error: unknown, route = this.route): void {
    if (this.countDistinctCrashes() >= MAX_DISTINCT_CRASH_COUNT) return;
    const { appVersion } = this.dependencies.runtime;
    this.countEvent({ type: 'crash', route, kind, ...describeError(error), appVersion });
    this.saveEvents();
  }

  /** Aborts a batch that is in flight, and sends none until the returned function is called. */
  pauseSending(): () => void {
    this.pauseController.abort();
    return () => {
      this.pauseController = new AbortController();
    };
  }

  /** Sends the events if a batch is due and sending is not paused, and otherwise stores them. A batch is attempted once. */
  flushEvents(): void {
    const { items, lastSentAtMs } = this.state;
    const nowMs = this.dependencies.clock.now().getTime();
    if (items.length === 0) return;
    const isDue = this.countDistinctCrashes() > 0 || Math.abs(nowMs - lastSentAtMs) >= MIN_SEND_INTERVAL_MS;
    if (isDue && !this.pauseController.signal.aborted) {
      this.state = { lastSentAtMs: nowMs, items: [] };
      this.sendBatch(items).catch(() => undefined);
    }
    this.saveEvents();
  }

  private saveEvents(): void {
    try {
      this.dependencies.file.write(JSON.stringify(this.state));
    } catch {
      // On a full disk the events last as long as the process.
    }
  }

  /** Ignores a candidate that `eventSchema` refuses. */
  private countEvent(candidate: object): void {
    const event = eventSchema.safeParse(candidate).data;
    if (!event) return;
    const eventText = JSON.stringify(event);
    const item = this.state.items.find((other) => JSON.stringify(other.event) === eventText);
    if (item) item.count++;
    else this.state.items.push({ event, count: 1 });
  }

  private countDistinctCrashes(): number {
    return this.state.items.filter(({ event }) => event.type === 'crash').length;
  }

  private async sendBatch(items: object[]): Promise<void> {
    const { url, fetch, runtime } = this.dependencies;
    await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      // A cookie would identify the phone.
      credentials: 'omit',
      body: JSON.stringify(batchSchema.parse({ ...runtime, items })),
      signal: AbortSignal.any([this.pauseController.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
    });
  }
}
