import type {Candidate} from '@turnout/contract';
import Fuse from 'fuse.js';
import type {NameSearch} from '../../../hooks/inviting';
import {without} from './selection';

/** Closest first. Namesakes keep their order, which is by games together. */
function ranked(people: Candidate[], typed: string): Candidate[] {
  const index = new Fuse(people, {
    keys: ['displayName'],
    ignoreDiacritics: true,
    ignoreFieldNorm: true,
    threshold: 0.3,
  });
  return index.search(typed.trim().replace(/\s+/g, ' ')).map(({item}) => item);
}

interface Matches {
  teammates: Candidate[];
  others: Candidate[];
}

/** Teammates come first, so the server's late answer moves no row under a finger. */
export function matchesFor(
  typed: string,
  teammates: Candidate[],
  {found, isSearching}: Pick<NameSearch, 'found' | 'isSearching'>,
): Matches {
  const close = ranked([...teammates, ...without(found, teammates)], typed);
  // The server folds more letters than Fuse does, such as Æ to AE.
  const all = isSearching ? close : [...close, ...without(found, close)];
  return {
    teammates: all.filter(({gamesTogether}) => gamesTogether > 0),
    others: all.filter(({gamesTogether}) => gamesTogether === 0),
  };
}
