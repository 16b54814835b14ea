import {useIsFocused} from '@react-navigation/native';
import type {QueryStatus} from '@tanstack/react-query';

export interface LiveUpdates {
  refetchInterval(query: {state: {status: QueryStatus}}): number | false;
}

/**
 * Options that repeat a read while its screen is in front. They are for what
 * other people change without a notification, such as who is going.
 */
export function useLiveUpdates(everyMs = 10_000): LiveUpdates {
  const isFocused = useIsFocused();
  return {
    refetchInterval: ({state}) =>
      isFocused && state.status === 'success' && everyMs,
  };
}
