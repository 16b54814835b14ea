import {useWrite, type BodyWrite, type Write} from './api/useWrite';

export function useCreateEvent(): BodyWrite<'createEvent'> {
  return useWrite('createEvent', body => ({body}));
}

export function useEditEvent(id: string): BodyWrite<'editEvent'> {
  return useWrite('editEvent', body => ({params: {id}, body}));
}

export function useCancelEvent(id: string): BodyWrite<'cancelEvent'> {
  return useWrite('cancelEvent', body => ({params: {id}, body}));
}

export function useAnnounce(id: string): BodyWrite<'announce'> {
  return useWrite('announce', body => ({params: {id}, body}));
}

export function useRemoveAttendee(id: string): Write<'removeAttendee', string> {
  return useWrite('removeAttendee', userId => ({params: {id, userId}}));
}
