import AsyncStorage from '@react-native-async-storage/async-storage';
import {create, type StoreApi, type UseBoundStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

type StoredStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once what the device held has been read. */
  restored: Promise<void>;
  /** Reads it again, for what another browser tab has written. */
  reload(): Promise<void>;
};

/** A store that outlives the app's process. */
export function createStoredStore<State extends object>(
  name: string,
  initial: State,
): StoredStore<State> {
  const store = create<State>()(
    persist(() => initial, {
      name: `turnout.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  const reload = async (): Promise<void> => store.persist.rehydrate();
  return Object.assign(store, {restored: reload(), reload});
}
