import type { QueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Scan } from '../offline/CheckpointCache';
import { CorrectionRequestQueue } from '../offline/CorrectionRequestQueue';
import type { EventQueue } from '../offline/EventQueue';
import { syncPendingEvents } from '../offline/syncPendingEvents';
import { SyncScheduler } from '../offline/SyncScheduler';
import { TimeClock, type RecordResult } from '../offline/TimeClock';
import { readCache, writeCache } from '../services/cacheStorage';
import {
  type CorrectionRequestInput,
  getProfile,
  setPassword,
  type EventType,
  type PasswordInput,
  type Profile,
} from '../services/generated/api';
import type { TokenStore } from '../services/TokenStore';

const CACHE_NAME = 'profile';

interface SessionDependencies {
  queue: EventQueue;
  tokenStore: TokenStore;
  queryClient: QueryClient;
}

export function readCachedProfile(): Promise<Profile | null> {
  return readCache<Profile>(CACHE_NAME);
}

/** The signed-in user's profile, time clock and sync. */
export class UserSession {
  readonly userId: string;
  readonly store: StoreApi<{ profile: Profile }>;
  readonly timeClock: TimeClock;
  readonly requestQueue: CorrectionRequestQueue;
  readonly sync = new SyncScheduler(() => this.syncAttendance());
  private readonly abortController = new AbortController();

  constructor(
    profile: Profile,
    private readonly dependencies: SessionDependencies,
  ) {
    this.userId = profile.id;
    this.store = createStore(() => ({ profile }));
    this.timeClock = new TimeClock(profile.id, dependencies.queue, this.abortController.signal);
    this.requestQueue = new CorrectionRequestQueue(profile.id, this.abortController.signal);
  }

  async loadStoredData(): Promise<void> {
    await Promise.all([this.timeClock.load(), this.requestQueue.load()]);
  }

  saveProfile(): Promise<void> {
    return writeCache(CACHE_NAME, this.store.getState().profile);
  }

  async refreshProfile(): Promise<Profile> {
    const profile = await getProfile({ signal: this.abortController.signal });
    if (!isEqual(profile, this.store.getState().profile)) {
      this.store.setState({ profile });
      await this.saveProfile();
      // A newly granted permission can require the clock's data.
      void this.sync.requestSync();
    }
    return profile;
  }

  async savePassword(input: PasswordInput): Promise<void> {
    await setPassword(input, { signal: this.abortController.signal });
    this.store.setState(({ profile }) => ({ profile: { ...profile, mustChoosePassword: false } }));
    await this.saveProfile();
  }

  async recordEvent(type: EventType, scan: Scan | null): Promise<RecordResult> {
    const result = await this.timeClock.recordEvent(type, scan);
    if (!result.error) void this.sync.requestSync();
    return result;
  }

  async requestCorrection(input: Omit<CorrectionRequestInput, 'id'>): Promise<void> {
    await this.requestQueue.enqueueRequest({ ...input, id: randomUUID() });
    void this.sync.requestSync();
  }

  /** Cancels downloads, so that no response is cached after sign-out. An upload runs to its end. */
  dispose(): Promise<void> {
    this.abortController.abort();
    return this.sync.stop();
  }

  private async syncAttendance(): Promise<void> {
    const { queue, tokenStore, queryClient } = this.dependencies;
    if (queue.listPendingEvents(this.userId).length > 0) {
      await syncPendingEvents(queue, tokenStore, this.userId);
      void queryClient.invalidateQueries();
    }
    if (!this.store.getState().profile.permissions.includes('attendance.record')) return;
    const uploadedRequestIds = await this.requestQueue.uploadRequests();
    await this.timeClock.refresh();
    await this.requestQueue.removeRequests(uploadedRequestIds);
  }
}
