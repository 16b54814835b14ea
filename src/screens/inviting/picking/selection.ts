import {limits, type Person} from '@turnout/contract';

export function isAmong(people: Person[], {id}: Person): boolean {
  return people.some(person => person.id === id);
}

export function without<Kept extends Person>(
  people: Kept[],
  unwanted: Person[],
): Kept[] {
  return people.filter(person => !isAmong(unwanted, person));
}

/** Adds a group, as far as there is room, or removes it if all of it was in. */
export function toggled(selected: Person[], group: Person[]): Person[] {
  const missing = without(group, selected);
  return missing.length === 0
    ? without(selected, group)
    : [...selected, ...missing].slice(0, limits.inviteesAtOnce);
}
