import {QueryClient} from '@tanstack/react-query';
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
