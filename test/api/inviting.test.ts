import {onEachBackend} from '../support/onEachBackend';
import {answers} from './inviting/answers';
import {blocks} from './inviting/blocks';
import {byName} from './inviting/byName';
import {findingPeople} from './inviting/findingPeople';
import {links} from './inviting/links';

onEachBackend({
  'finding people': findingPeople,
  'inviting by name': byName,
  answers,
  links,
  'blocks and reports': blocks,
});
