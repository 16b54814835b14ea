import {useRead, type Read} from './api/useRead';

export function useEvent(id: string): Read<'getEvent'> {
  // Seats go fast, so a cached event shows at once but is always checked.
  return useRead('getEvent', {params: {id}}, {staleTime: 0});
}
