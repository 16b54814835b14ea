import {useRead, type Read} from './api/useRead';

export function useClub(id: string): Read<'getClub'> {
  return useRead('getClub', {params: {id}});
}
