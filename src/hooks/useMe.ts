import type {User} from '@turnout/contract';
import {createContext, use} from 'react';
import {useRead, type Read} from './api/useRead';

export const MeContext = createContext<User | null>(null);

export function useMeQuery(): Read<'getMe'> {
  return useRead('getMe', {});
}

/** The signed-in user, for screens that only show once there is one. */
export function useMe(): User {
  const me = use(MeContext);
  if (!me) {
    throw new Error('useMe needs a signed-in user');
  }
  return me;
}
