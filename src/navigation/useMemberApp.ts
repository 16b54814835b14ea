import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {refuse} from '@turnout/contract';
import type {ComponentType} from 'react';

/**
 * The signed-in screens load after Sign-in, which needs none of their code. As
 * a query, unlike with React.lazy, a failed download can be tried again.
 */
export function useMemberApp(): UseQueryResult<{MemberApp: ComponentType}> {
  return useQuery({
    queryKey: ['memberApp'],
    queryFn: () => import('./MemberApp').catch(() => refuse('unreachable')),
    staleTime: 'static',
    structuralSharing: false,
    meta: {fleeting: true},
  });
}
