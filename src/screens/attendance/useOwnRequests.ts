import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useStore } from 'zustand';
import { useUserSession } from '../../auth/AuthContext';
import type { QueuedRequest } from '../../offline/CorrectionRequestQueue';
import type { CorrectionRequest } from '../../services/generated/api';

export type OwnRequest = CorrectionRequest | QueuedRequest;

/** The user's recent requests on the server, and those still on this phone. Available offline. */
export function useOwnRequests(): OwnRequest[] {
  const { timeClock, requestQueue } = useUserSession();
  const { snapshot } = useStore(timeClock.store);
  const { requests } = useStore(requestQueue.store);
  return uniqBy([...(snapshot?.correctionRequests ?? []), ...requests], (request) => request.id);
}

export function useQueuedRequests(): OwnRequest[] {
  return useOwnRequests().filter((request) => request.status === 'queued');
}
