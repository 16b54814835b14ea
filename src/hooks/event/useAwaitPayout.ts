import {phaseOf, type TimedEvent} from '@turnout/contract';
import {useEffect} from 'react';
import {useIsOffline} from '../../store/connection';
import {refreshReads} from '../api/useWrite';
import {useNow} from '../useNow';

const PAYOUT_POLL_MS = 3000;

/** The server pays moments after an event's end, so reads follow until it has. */
export function useAwaitPayout(events: TimedEvent[]): void {
  const now = useNow();
  const isOffline = useIsOffline();
  const isDue = events.some(
    event => event.status === 'scheduled' && phaseOf(event, now) === 'ended',
  );

  useEffect(() => {
    if (!isDue || isOffline) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | null = setTimeout(poll);
    async function poll(): Promise<void> {
      await refreshReads();
      timer &&= setTimeout(poll, PAYOUT_POLL_MS);
    }
    return () => {
      clearTimeout(timer ?? undefined);
      timer = null;
      // The totals may have been read just before the payout.
      void refreshReads();
    };
  }, [isDue, isOffline]);
}
