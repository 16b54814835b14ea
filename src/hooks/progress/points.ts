import type {EarnedReward, PointEntry} from '@turnout/contract';
import {deviceTimeZone} from '../../utils/formatTime';
import {usePages, type Pages} from '../api/usePages';
import {useRead, type Read} from '../api/useRead';
import {useWrite, type Write} from '../api/useWrite';

export function useProgressQuery(): Read<'getProgress'> {
  return useRead('getProgress', {});
}

export function useActiveWeeks(): Read<'listActiveWeeks'> {
  return useRead('listActiveWeeks', {query: {timeZone: deviceTimeZone()}});
}

export function usePointEntries(): Pages<PointEntry> {
  return usePages('listPointEntries', {query: {}});
}

export function useClaimReward(
  level: number,
  onSuccess: (reward: EarnedReward) => void,
): Write<'claimReward'> {
  return useWrite('claimReward', () => ({params: {level}}), {
    refreshes: ['getProgress'],
    onSuccess,
  });
}
