import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClient,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { DAY_MS } from '../utils/duration';
import { CACHE_KEY_PREFIX } from './cacheStorage';

const CACHE_MAX_AGE_MS = 14 * DAY_MS;

/** Android's AsyncStorage holds 6 MB, and the event queue must always have room. */
const MAX_PERSISTED_LENGTH = 600_000;

/** Spread into a query's options to keep its data across restarts. Never use it for HR data or secrets. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: CACHE_MAX_AGE_MS };

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // Any write refreshes every visible query, so no list or count goes stale.
    mutationCache: new MutationCache({ onSuccess: () => void queryClient.invalidateQueries() }),
    defaultOptions: {
      // Offline requests fail at once and show Retry, instead of pausing.
      queries: { networkMode: 'always', retry: false, staleTime: 10_000, refetchOnReconnect: 'always' },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

function serializeCache(client: PersistedClient): string {
  const json = JSON.stringify(client);
  if (json.length > MAX_PERSISTED_LENGTH)
    throw new Error(`Query cache length ${json.length} exceeds ${MAX_PERSISTED_LENGTH}`);
  return json;
}

/** A failed refetch keeps its data. Its error is dropped, because it contains the request's token. */
function removeQueryErrors(client: PersistedClient): PersistedClient {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null },
  }));
  return { ...client, clientState: { mutations: [], queries } };
}

export function startQueryPersistence(queryClient: QueryClient) {
  const [stopPersistence, restoration] = persistQueryClient({
    queryClient,
    maxAge: CACHE_MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: `${CACHE_KEY_PREFIX}queries`,
      serialize: (client) => serializeCache(removeQueryErrors(client)),
      retry: removeOldestQuery,
    }),
  });
  return { stopPersistence, restoration };
}
