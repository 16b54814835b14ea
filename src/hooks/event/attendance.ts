import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {ApiError, Attendee, EventDetail} from '@turnout/contract';
import type {LocationError} from '../../device/location';
import {useLiveUpdates} from '../api/useLiveUpdates';
import {usePages, type Pages} from '../api/usePages';
import {sendWrite, useWrite, type Write} from '../api/useWrite';
import {locate} from '../position';
import {useServices} from '../useServices';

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
