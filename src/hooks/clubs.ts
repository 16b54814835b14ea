import {keepPreviousData} from '@tanstack/react-query';
import type {Coordinates} from '@turnout/contract';
import {useRead, type Read} from './api/useRead';
import {useWrite, type Write} from './api/useWrite';

/** To about a kilometre, so that a few steps need no new request. */
function coarse(degrees = 0): number {
  return Number(degrees.toFixed(2));
}

export function useClubsNear(place: Coordinates | null): Read<'listClubs'> {
  return useRead(
    'listClubs',
    {query: {lat: coarse(place?.lat), lng: coarse(place?.lng)}},
    {enabled: place !== null, placeholderData: keepPreviousData},
  );
}

export function useClub(id: string): Read<'getClub'> {
  return useRead('getClub', {params: {id}});
}

export type FollowToggle = Write<'followClub' | 'unfollowClub'>;

export function useFollowToggle({
  id,
  following,
}: {
  id: string;
  following: boolean;
}): FollowToggle {
  return useWrite(
    following ? 'unfollowClub' : 'followClub',
    () => ({params: {id}}),
    {
      refreshes: ['listClubs', 'getClub'],
    },
  );
}
