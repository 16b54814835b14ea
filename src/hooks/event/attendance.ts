import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {
  phaseOf,
  type ApiError,
  type Attendee,
  type EventDetail,
  type TimedEvent,
} from '@turnout/contract';
import {useEffect} from 'react';
import type {LocationError} from '../../device/location';
import {useIsOffline} from '../../store/connection';
import {useLiveUpdates} from '../api/useLiveUpdates';
import {usePages, type Pages} from '../api/usePages';
import {refreshReads, sendWrite, useWrite, type Write} from '../api/useWrite';
import {locate} from '../position';
import {useNow} from '../useNow';
import {useServices} from '../useServices';

const PAYOUT_POLL_MS = 3000;

export function useRegister(id: string): Write<'register'> {
  return useWrite('register', () => ({params: {id}}));
}

export function useUnregister(id: string): Write<'unregister'> {
  return useWrite('unregister', () => ({params: {id}}));
}

export function useJoinWaitingList(id: string): Write<'joinWaitingList'> {
  return useWrite('joinWaitingList', () => ({params: {id}}));
}

export function useLeaveWaitingList(id: string): Write<'leaveWaitingList'> {
  return useWrite('leaveWaitingList', () => ({params: {id}}));
}

export type CheckIn = UseMutationResult<
  EventDetail,
  ApiError | LocationError,
  {registerFirst: boolean}
>;

export function useCheckIn(id: string): CheckIn {
  const {api, device} = useServices();
  return useMutation({
    async mutationFn({registerFirst}) {
      if (registerFirst) {
        await sendWrite(api, 'register', {params: {id}});
      }
      const fix = await locate(device.location);
      return sendWrite(api, 'checkIn', {params: {id}, body: fix});
    },
  });
}

export function useCheckOut(id: string): Write<'checkOut'> {
  return useWrite('checkOut', () => ({params: {id}}));
}

export type AttendeeListName = 'going' | 'waiting';

export function useAttendees(
  id: string,
  list: AttendeeListName,
): Pages<Attendee> {
  return usePages(
    'listAttendees',
    {params: {id}, query: {list}},
    useLiveUpdates(),
  );
}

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
