import { createStore } from 'zustand/vanilla';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** The jitter keeps a whole site's phones from retrying at the same moment. */
export function calculateRetryDelayMs(failureCount: number, randomFraction: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + randomFraction / 2);
}

/** Runs one sync at a time, and retries a failed one until it succeeds. */
export class SyncScheduler {
  readonly store = createStore<{ isSyncing: boolean; error: unknown }>(() => ({
    isSyncing: false,
    error: null,
  }));
  private failureCount = 0;
  private isStopped = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lastRun: Promise<void> = Promise.resolve();
  private hasQueuedRun = false;

  constructor(private readonly runSync: () => Promise<void>) {}

  /** Resolves after a run that started later than this call. Never rejects; a failure is in `store`. */
  requestSync(): Promise<void> {
    if (!this.hasQueuedRun) {
      this.hasQueuedRun = true;
      this.lastRun = this.lastRun.then(() => this.runOnce());
    }
    return this.lastRun;
  }

  /** Resolves when the current run has ended. */
  stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    return this.lastRun;
  }

  private async runOnce(): Promise<void> {
    this.hasQueuedRun = false;
    clearTimeout(this.retryTimer);
    if (this.isStopped) return;
    this.store.setState({ isSyncing: true });
    try {
      await this.runSync();
      this.failureCount = 0;
      this.store.setState({ isSyncing: false, error: null });
    } catch (error) {
      this.store.setState({ isSyncing: false, error });
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    this.failureCount += 1;
    this.retryTimer = setTimeout(
      () => void this.requestSync(),
      calculateRetryDelayMs(this.failureCount, Math.random()),
    );
  }
}
