import type {Notification} from '@turnout/contract';
import {useRead} from '../api/useRead';
import {useWrite, type Write} from '../api/useWrite';

export type Milestone = Extract<Notification, {type: 'level_up' | 'trophy'}>;

function isMilestone(item: Notification): item is Milestone {
  return item.type === 'level_up' || item.type === 'trophy';
}

/** Levels and trophies that no device has celebrated yet, oldest first. */
export function useNewMilestones(): Milestone[] {
  // A stored copy could replay a celebration after a restart.
  const {data} = useRead('listCelebrations', {}, {meta: {fleeting: true}});
  return data?.items.filter(isMilestone) ?? [];
}

export function useMarkCelebrated(): Write<'markCelebrated', string> {
  return useWrite('markCelebrated', id => ({params: {id}}), {
    refreshes: ['listCelebrations', 'getMe', 'getProgress'],
  });
}
