import type {Candidate} from '@turnout/contract';
import type {NameSearch} from '../../../hooks/inviting/sending';
import {fuzzySearch} from '../../../utils/fuzzySearch';
import {without} from './selection';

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
  const known = [...teammates, ...without(found, teammates)];
  const close = fuzzySearch(known, 'displayName', typed);
  // The server folds more letters than Fuse does, such as Æ to AE.
  const all = isSearching ? close : [...close, ...without(found, close)];
  return {
    teammates: all.filter(({gamesTogether}) => gamesTogether > 0),
    others: all.filter(({gamesTogether}) => gamesTogether === 0),
  };
}
