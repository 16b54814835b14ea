import {limits} from '@turnout/contract';
import fc from 'fast-check';
import {intoCards} from '../../../src/screens/inviting/incoming/cards';
import {matchesFor} from '../../../src/screens/inviting/picking/matches';
import {toggled} from '../../../src/screens/inviting/picking/selection';
import {names} from '../../support/scenes';

const person = (displayName, gamesTogether = 0) => ({
  id: displayName,
  displayName,
  gamesTogether,
});

describe('choosing people', () => {
  const [ana, ben, cai] = [person('Ana'), person('Ben'), person('Cai')];

  test('a game’s players are added, or removed once all are in', () => {
    expect(toggled([ana, cai], [ana, ben])).toEqual([ana, cai, ben]);
    expect(toggled([ana, cai, ben], [ana, ben])).toEqual([cai]);
  });

  test('no run of taps repeats a person or passes the limit', () => {
    const group = fc
      .uniqueArray(fc.nat(80), {maxLength: 40, size: 'max'})
      .map(ids => ids.map(id => person(`Player ${id}`)));
    fc.assert(
      fc.property(fc.array(group), taps => {
        const chosen = names(taps.reduce(toggled, []));
        expect(new Set(chosen).size).toBe(chosen.length);
        expect(chosen.length).toBeLessThanOrEqual(limits.inviteesAtOnce);
      }),
    );
  });
});

describe('searching', () => {
  const teammates = [
    person('Joanna Berg', 9),
    person('Luis Peña', 4),
    person('Anna Sørli', 1),
  ];
  const unanswered = {found: [], isSearching: true};

  test.each([
    [' luis   PENA ', ['Luis Peña']],
    ['sorli', ['Anna Sørli']],
    ['anna', ['Anna Sørli', 'Joanna Berg']],
    ['joana', ['Joanna Berg']],
    ['xy', []],
  ])('%j finds %j before the server answers', (typed, expected) => {
    expect(names(matchesFor(typed, teammates, unanswered).teammates)).toEqual(
      expected,
    );
  });

  test('the server’s people follow teammates, each of them once', () => {
    const found = [person('Marluis'), teammates[1], person('Luisa')];
    const matches = matchesFor('luis', teammates, {found, isSearching: false});
    expect(names(matches.teammates)).toEqual(['Luis Peña']);
    expect(names(matches.others)).toEqual(['Luisa', 'Marluis']);
  });

  test('a match that only the server sees counts, but not for later text', () => {
    const found = [person('Æsa')];
    expect(matchesFor('ae', [], {found, isSearching: false}).others).toEqual(
      found,
    );
    expect(matchesFor('ben', [], {found, isSearching: true}).others).toEqual(
      [],
    );
  });
});

test('the dates of a series make one card, in the place of its first', () => {
  const [first, single, second] = ['series', 'other', 'series'].map(
    (batchId, id) => ({id, batchId}),
  );
  expect(intoCards([first, single, second])).toEqual([
    [first, second],
    [single],
  ]);
});
