import type {Candidate, Person, SeriesScope} from '@turnout/contract';
import {useState} from 'react';
import {isAmong, toggled, without} from './selection';

/** Who is about to be invited, and to which dates. */
export interface Draft {
  people: Person[];
  scope: SeriesScope;
  /** Whether leaving would lose choices that the sender made. */
  isDirty: boolean;
  has(person: Person): boolean;
  canTake(candidate: Candidate): boolean;
  toggle(group: Person[]): void;
  setScope(scope: SeriesScope): void;
  remove(group: Person[]): void;
}

export function useDraft(preselected: Person[]): Draft {
  const [chosen, setChosen] = useState<Person[] | null>(null);
  const [scope, setScope] = useState<SeriesScope>('this');
  const people = chosen ?? preselected;

  return {
    people,
    scope,
    isDirty: chosen !== null && chosen.length > 0,
    has: person => isAmong(people, person),
    // Someone who has this date may still be asked to the later ones.
    canTake: ({standing}) => standing === null || scope === 'following',
    toggle: group => setChosen(toggled(people, group)),
    setScope,
    remove: group => setChosen(latest => without(latest ?? preselected, group)),
  };
}
