import {useWrite, type Write} from './api/useWrite';

export function useJoinWaitingList(id: string): Write<'joinWaitingList'> {
  return useWrite('joinWaitingList', () => ({params: {id}}));
}
