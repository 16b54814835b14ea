import type {Input, Person} from '@turnout/contract';
import {usePages, type Pages} from './api/usePages';
import {useRead, type Read} from './api/useRead';
import {useWrite, type Write} from './api/useWrite';
import {inPassing} from './events';

export function usePersonCard(id: string): Read<'getPerson'> {
  return useRead('getPerson', {params: {id}}, inPassing);
}

export function useBlockedPeople(): Pages<Person> {
  return usePages('listBlocked', {query: {}});
}

export function useBlock(id: string, onSuccess: () => void): Write<'block'> {
  return useWrite('block', () => ({params: {id}}), {onSuccess});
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

type Report = Input<'reportEvent'>['body'];

export function useReport({
  kind,
  id,
}: ReportSubject): Write<'reportEvent' | 'reportPerson', Report> {
  return useWrite(
    kind === 'event' ? 'reportEvent' : 'reportPerson',
    (body: Report) => ({params: {id}, body}),
    {refreshes: []},
  );
}
