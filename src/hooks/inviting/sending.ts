import {keepPreviousData} from '@tanstack/react-query';
import {
  limits,
  nameSearchSchema,
  type ApiError,
  type Candidate,
  type SentInvitation,
} from '@turnout/contract';
import {useEveryPage} from '../api/useEveryPage';
import {useLiveUpdates} from '../api/useLiveUpdates';
import {usePages, type Pages} from '../api/usePages';
import {inPassing, useRead, type Read} from '../api/useRead';
import {useWrite, type BodyWrite, type Write} from '../api/useWrite';
import {useSettledText} from '../useSettledText';

export function useTeammates(eventId: string): Read<'listTeammates'> {
  return useRead('listTeammates', {query: {eventId}});
}

export function usePastGames(): Read<'listPastGames'> {
  return useRead('listPastGames', {});
}

/** The event that is being played again, if any. */
export function useEarlierEvent(id = ''): Read<'getEvent'> {
  return useRead('getEvent', {params: {id}}, {enabled: id !== ''});
}

export interface NameSearch {
  /** The latest answer, which is to earlier text while `isSearching`. */
  found: Candidate[];
  isSearching: boolean;
  error: ApiError | null;
  retry(): unknown;
}

export function useNameSearch(eventId: string, typed: string): NameSearch {
  const wanted = nameSearchSchema.safeParse(typed).data ?? '';
  const q = useSettledText(wanted);
  const search = useRead(
    'searchPeople',
    {query: {eventId, q}},
    {...inPassing, enabled: q !== '', placeholderData: keepPreviousData},
  );
  const retry = search.refetch;
  if (wanted === '') {
    return {found: [], isSearching: false, error: null, retry};
  }

  const isSearching =
    q !== wanted || search.isPending || search.isPlaceholderData;
  const error = isSearching ? null : search.error;
  return {found: search.data?.items ?? [], isSearching, error, retry};
}

export function useInvite(id: string): BodyWrite<'invite'> {
  return useWrite('invite', body => ({params: {id}, body}));
}

export function useAnswers(id: string): Pages<SentInvitation> {
  const query = {limit: limits.pageSize.max};
  return useEveryPage(
    usePages('listAnswers', {params: {id}, query}, useLiveUpdates()),
  );
}

export function useNudge(id: string): Write<'nudgeInvitation'> {
  return useWrite('nudgeInvitation', () => ({params: {id}}), {
    refreshes: ['listAnswers'],
  });
}

export function useTakeBack(): Write<'takeBackInvitation', string> {
  return useWrite('takeBackInvitation', (id: string) => ({params: {id}}), {
    refreshes: ['listAnswers', 'listTeammates', 'searchPeople'],
  });
}
