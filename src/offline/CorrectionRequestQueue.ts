import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore } from 'zustand/vanilla';
import { getErrorResponse } from '../services/apiErrors';
import { createCorrectionRequest, type CorrectionRequestInput } from '../services/generated/api';

export interface QueuedRequest extends CorrectionRequestInput {
  status: 'queued' | 'invalid';
}

/** One user's unsent correction requests. They survive sign-out, and upload at that user's next sign-in. */
export class CorrectionRequestQueue {
  readonly store = createStore<{ requests: QueuedRequest[] }>(() => ({ requests: [] }));
  private readonly writeMutex = new Mutex();
  private readonly storageKey: string;

  constructor(
    userId: string,
    private readonly signal: AbortSignal,
  ) {
    this.storageKey = `shiftmark.correctionRequests.v1.${userId}`;
  }

  async load(): Promise<void> {
    const json = await AsyncStorage.getItem(this.storageKey);
    if (json) this.store.setState({ requests: JSON.parse(json) as QueuedRequest[] });
  }

  enqueueRequest(input: CorrectionRequestInput): Promise<void> {
    return this.updateRequests((requests) => [...requests, { ...input, status: 'queued' }]);
  }

  /** Returns the ids that the server now has. The caller removes them once a snapshot shows them. */
  async uploadRequests(): Promise<string[]> {
    const uploadedIds: string[] = [];
    for (const { status, ...input } of this.store.getState().requests) {
      if (status !== 'queued') continue;
      try {
        await createCorrectionRequest(input, { signal: this.signal });
        uploadedIds.push(input.id);
      } catch (error) {
        if (getErrorResponse(error)?.code !== 'validation_failed') throw error;
        await this.updateRequests((requests) =>
          requests.map((request) => (request.id === input.id ? { ...request, status: 'invalid' } : request)),
        );
      }
    }
    return uploadedIds;
  }

  async removeRequests(ids: string[]): Promise<void> {
    if (ids.length > 0)
      await this.updateRequests((requests) => requests.filter(({ id }) => !ids.includes(id)));
  }

  private async updateRequests(update: (requests: QueuedRequest[]) => QueuedRequest[]): Promise<void> {
    await this.writeMutex.acquire();
    try {
      const requests = update(this.store.getState().requests);
      await AsyncStorage.setItem(this.storageKey, JSON.stringify(requests));
      this.store.setState({ requests });
    } finally {
      this.writeMutex.release();
    }
  }
}
