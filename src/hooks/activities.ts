import type {Activity} from '@turnout/contract';
import {usePages, type Pages} from './api/usePages';

export function useActivities(when: 'upcoming' | 'past'): Pages<Activity> {
  return usePages('listActivities', {query: {when}});
}
