import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  removeOldestQuery,
  type AsyncStorage as CacheStorage,
  type PersistedClient,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import {queryClient} from './queryCache';
import {useSession} from './session';

const STORAGE_KEY = 'turnout.cache';
/** Raise this when an answer changes shape, so that old ones are dropped. */
const CACHE_FORMAT = 1;
const STORED_QUERIES = 120;
const SAVE_DELAY_MS = 100;

/** After a restart an answer shows at once, free of old errors, and is read again. */
const restoredState = {
  status: 'success',
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
} as const;

async function serializeNewest(client: PersistedClient): Promise<string> {
  // The screen that changed the cache is painted first.
  await new Promise<void>(resolve => setTimeout(resolve, SAVE_DELAY_MS));
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // The app cannot open without the profile, however long ago that was read.
    .filter(
      ({queryKey}, place) => place < STORED_QUERIES || queryKey[0] === 'getMe',
    )
    .map(query => ({...query, state: {...query.state, ...restoredState}}));
  return serializeToFit({...client, clientState: {mutations: [], queries}});
}

/** Android stores a value of over 2 MB, but cannot read it back. */
const STORED_CHARACTERS = 1_500_000;

/** Leaves out the longest answers, until the rest fit. */
function serializeToFit(client: PersistedClient): string {
  const text = JSON.stringify(client);
  if (text.length <= STORED_CHARACTERS) {
    return text;
  }
  const {queries} = client.clientState;
  const lengths = queries.map(query => JSON.stringify(query).length);
  const longest = lengths.lastIndexOf(Math.max(...lengths));
  const rest = queries.filter((_, place) => place !== longest);
  return serializeToFit({
    ...client,
    clientState: {mutations: [], queries: rest},
  });
}

/** Saves are delayed, so one can come due after its session has ended. */
function storageFor(token: string | null): CacheStorage {
  return {
    getItem: key => AsyncStorage.getItem(key),
    removeItem: key => AsyncStorage.removeItem(key),
    setItem: (key, value) =>
      useSession.getState().token === token && AsyncStorage.setItem(key, value),
  };
}

/** A stored cache opens for the session that filled it. Any other deletes it, as does sign-out. */
export function persistenceFor(
  token: string | null,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      storage: storageFor(token),
      serialize: serializeNewest,
      retry: removeOldestQuery,
    }),
    buster: `${CACHE_FORMAT} ${token?.slice(0, 8)}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({state, meta}) =>
        state.data !== undefined && !meta?.fleeting,
    },
  };
}

/** Forgets every answer that no screen is showing. */
export async function dropUnusedAnswers(): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
  queryClient.removeQueries({
    predicate: query => query.getObserversCount() === 0,
  });
}
