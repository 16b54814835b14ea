import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {EventSummary, ListedEvent} from '@turnout/contract';
import {queryClient} from '../../store/queryCache';
import {callAsUser} from '../api/callAsUser';
import {useLiveUpdates} from '../api/useLiveUpdates';
import {inPassing, readQuery, useRead, type Read} from '../api/useRead';
import {useServices} from '../useServices';

const PREVIEW_KEY = 'eventPreview';
queryClient.setQueryDefaults([PREVIEW_KEY], {meta: {fleeting: true}});

export function useEvent(id: string): Read<'getEvent'> {
  // Seats go fast, so a cached event shows at once but is always checked.
  return useRead(
    'getEvent',
    {params: {id}},
    {staleTime: 0, ...useLiveUpdates()},
  );
}

/** An event that is on show but not opened, and so is not kept for offline. */
export function useEventGlance(id: string): Read<'getEvent'> {
  const query = readQuery(useServices().api, 'getEvent', {params: {id}});
  return useQuery({
    ...query,
    ...inPassing,
    queryKey: [...query.queryKey, 'glance'],
  });
}

/** Keeps what a list knows, for the event's screen to show while it loads. */
export function setEventPreview(event: ListedEvent): void {
  queryClient.setQueryData([PREVIEW_KEY, event.id], event);
}

export function getEventPreview(id: string): ListedEvent | undefined {
  return queryClient.getQueryData([PREVIEW_KEY, id]);
}

export function useAddToCalendar({
  id,
  title,
}: EventSummary): UseMutationResult<undefined, Error, void> {
  const {api, device} = useServices();
  return useMutation<undefined, Error>({
    async mutationFn() {
      const ics = await callAsUser(api, 'getCalendarFile', {params: {id}});
      await device.sharing.addToCalendar({title, ics});
    },
  });
}
