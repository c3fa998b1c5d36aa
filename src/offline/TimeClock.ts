import { clamp } from 'es-toolkit/math/clamp';
import { Mutex } from 'es-toolkit/promise/mutex';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { readCache, writeCache } from '../services/cacheStorage';
import {
  getClockSnapshot,
  type ClockSnapshot,
  type EventType,
  type OpenSession,
} from '../services/generated/api';
import { CheckpointCache, type Scan } from './CheckpointCache';
import { deriveOpenSession, findSequenceError, type SequenceError } from './clockState';
import type { EventQueue, QueuedEvent } from './EventQueue';

const CACHE_NAME = 'clock';

interface ClockData {
  snapshot: ClockSnapshot | null;
  /** The phone's clock minus the server's. */
  clockOffsetMs: number;
}

export type RecordError = SequenceError | 'not_approved' | 'not_loaded' | 'storage_failed';

export interface RecordedEvent {
  event: QueuedEvent;
  previousSession: OpenSession | null;
}

export type RecordResult = ({ error: null } & RecordedEvent) | { error: RecordError };

/** Records one user's events without a network, and caches the data that this needs. */
export class TimeClock {
  readonly store = createStore<ClockData>(() => ({ snapshot: null, clockOffsetMs: 0 }));
  private readonly recordMutex = new Mutex();
  readonly checkpointCache: CheckpointCache;

  constructor(
    private readonly userId: string,
    private readonly queue: EventQueue,
    private readonly signal: AbortSignal,
  ) {
    this.checkpointCache = new CheckpointCache(signal);
  }

  async load(): Promise<void> {
    const data = await readCache<ClockData>(CACHE_NAME);
    if (data) this.store.setState(data);
    await this.checkpointCache.load();
  }

  /** Succeeds only after the event is in persistent storage. */
  async recordEvent(type: EventType, scan: Scan | null): Promise<RecordResult> {
    const time = new Date();
    await this.recordMutex.acquire();
    try {
      return await this.validateAndEnqueue(type, scan, time);
    } catch {
      return { error: 'storage_failed' };
    } finally {
      this.recordMutex.release();
    }
  }

  private async validateAndEnqueue(type: EventType, scan: Scan | null, time: Date): Promise<RecordResult> {
    const approvedScan = scan && (await this.checkpointCache.approveScan(scan));
    const { snapshot } = this.store.getState();
    if (!snapshot) return { error: 'not_loaded' };
    if (scan && !approvedScan) return { error: 'not_approved' };

    const previousSession = deriveOpenSession(snapshot, this.queue.listEvents(this.userId));
    const error = findSequenceError(snapshot, previousSession, type, time.getTime());
    if (error) return { error };

    const event = await this.queue.enqueueEvent({
      id: randomUUID(),
      userId: this.userId,
      type,
      deviceTime: time.toISOString(),
      method: scan?.method ?? null,
      secret: approvedScan?.secret ?? null,
      checkpointId: approvedScan?.checkpoint.id ?? null,
      checkpointLabel: approvedScan?.checkpoint.label ?? null,
    });
    return { error: null, event, previousSession };
  }

  async refresh(): Promise<void> {
    // Only events acknowledged before the request are certain to be reflected in its response.
    const acknowledgedEvents = this.queue.listAcknowledgedEvents(this.userId);
    const sentAtMs = Date.now();
    const { checkpoints, ...snapshot } = await getClockSnapshot({ signal: this.signal });
    const serverMs = Date.parse(snapshot.serverTime);
    // The smallest offset that the round trip allows, so latency is never reported as skew.
    const data = { snapshot, clockOffsetMs: clamp(0, sentAtMs - serverMs, Date.now() - serverMs) };
    await Promise.all([writeCache(CACHE_NAME, data), this.checkpointCache.save(checkpoints)]);
    this.store.setState(data);
    await this.queue.removeEvents(acknowledgedEvents);
  }
}
