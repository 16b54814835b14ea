import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import type {ApiError} from '@turnout/contract';
import {millisecondsInWeek} from 'date-fns/constants';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: {
      /** Not worth keeping on the device, or not to be kept there. */
      fleeting?: boolean;
    };
  }
}

/** Raise this when an answer changes shape, so that old ones are dropped. */
const CACHE_FORMAT = 1;
const STORED_QUERIES = 120;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a read fails at once rather than pausing: it keeps what it has
    // or offers Retry. A write is never queued.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: 10_000,
      gcTime: millisecondsInWeek,
    },
    mutations: {networkMode: 'always'},
  },
});

function serializeNewest(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, STORED_QUERIES);
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

const persister = createAsyncStoragePersister({
  key: 'turnout.cache',
  storage: AsyncStorage,
  serialize: serializeNewest,
  retry: removeOldestQuery,
});

/** A stored cache opens only for the session that filled it. */
export function persistenceFor(
  token: string | null,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister,
    buster: `${CACHE_FORMAT} ${token?.slice(0, 8)}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({state, meta}) =>
        state.data !== undefined && !meta?.fleeting,
    },
  };
}

export function clearCache(): void {
  queryClient.clear();
  void persister.removeClient();
}
