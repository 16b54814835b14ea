import type {Person} from '@turnout/contract';
import {usePages, type Pages} from './api/usePages';
import {inPassing, useRead, type Read} from './api/useRead';
import {
  refreshReads,
  useWrite,
  type BodyWrite,
  type Write,
} from './api/useWrite';

export function usePersonCard(id: string): Read<'getPerson'> {
  return useRead('getPerson', {params: {id}}, inPassing);
}

export function useBlockedPeople(): Pages<Person> {
  return usePages('listBlocked', {query: {}});
}

/**
 * A block can take away the very screen that its sheets lie on, which iOS cannot
 * do under two modals. So only the card is refreshed until `finish` is called.
 */
export function useBlock(id: string): Write<'block'> & {finish(): void} {
  const block = useWrite('block', () => ({params: {id}}), {
    refreshes: ['getPerson'],
  });
  return {
    ...block,
    finish() {
      if (!block.isIdle) {
        block.reset();
        void refreshReads();
      }
    },
  };
}

export function useUnblock(
  id: string,
  onSuccess: () => void,
): Write<'unblock'> {
  return useWrite('unblock', () => ({params: {id}}), {onSuccess});
}

export interface ReportSubject {
  kind: 'event' | 'person';
  id: string;
}

export function useReport({
  kind,
  id,
}: ReportSubject): BodyWrite<'reportEvent' | 'reportPerson'> {
  return useWrite(
    kind === 'event' ? 'reportEvent' : 'reportPerson',
    body => ({params: {id}, body}),
    {refreshes: []},
  );
}
