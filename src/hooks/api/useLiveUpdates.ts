import type {QueryStatus} from '@tanstack/react-query';
import {useIsInFront} from '../useIsInFront';

export interface LiveUpdates {
  refetchInterval(query: {state: {status: QueryStatus}}): number | false;
}

/**
 * Options that repeat a read while its screen is in front. They are for what
 * other people change without a notification, such as who is going.
 */
export function useLiveUpdates(everyMs = 10_000): LiveUpdates {
  const isInFront = useIsInFront();
  return {
    refetchInterval: ({state}) =>
      isInFront && state.status === 'success' && everyMs,
  };
}
