import {create} from 'zustand';

interface Connection {
  hasNetwork: boolean;
  serverAnswers: boolean;
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  serverAnswers: true,
}));

/** While this holds, the banner shows and every write is disabled. */
export function useIsOffline(): boolean {
  return useConnection(state => !state.hasNetwork || !state.serverAnswers);
}
