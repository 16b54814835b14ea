import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {ApiError, IncomingInvitation} from '@turnout/contract';
import {useEveryPage} from '../api/useEveryPage';
import {usePages, type Pages} from '../api/usePages';
import {refreshReads, sendWrite, useWrite, type Write} from '../api/useWrite';
import {useServices} from '../useServices';

export function useMyInvitations(
  state: 'pending' | 'declined' = 'pending',
): Pages<IncomingInvitation> {
  // The dates of one series can lie on different pages.
  return useEveryPage(usePages('listMyInvitations', {query: {state}}));
}

// An answer takes its own button off the screen, so each hook is told up front
// what to do on success.

export function useAccept(
  id: string,
  onSuccess: () => void,
): Write<'acceptInvitation'> {
  return useWrite('acceptInvitation', () => ({params: {id}}), {onSuccess});
}

export function useDecline(
  id: string,
  onSuccess: () => void,
): Write<'declineInvitation'> {
  return useWrite('declineInvitation', () => ({params: {id}}), {onSuccess});
}

/** Gives several invitations one answer, and counts those that took it. */
export function useAnswerAll(
  name: 'acceptInvitation' | 'declineInvitation',
  onSuccess: (answered: number, ids: string[]) => void,
): UseMutationResult<number, ApiError, string[]> {
  const {api} = useServices();
  const answer = (id: string): Promise<number> =>
    sendWrite(api, name, {params: {id}}, []).then(
      () => 1,
      // A full date stays pending, and does not hold up the others.
      (error: ApiError) =>
        error.code === 'event_full' ? 0 : Promise.reject(error),
    );

  return useMutation({
    async mutationFn(ids: string[]) {
      let answered = 0;
      for (const id of ids) {
        answered += await answer(id);
      }
      return answered;
    },
    onSuccess,
    onSettled: () => refreshReads(),
  });
}
