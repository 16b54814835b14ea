import type {Person} from '@turnout/contract';
import {i18n} from '../../../translations';
import {joinFacts} from '../../utils/format';

/** Level 5 · 8 games together */
export function personFacts({
  level,
  gamesTogether = 0,
}: Person & {gamesTogether?: number}): string {
  return joinFacts(
    i18n.t('common.level', {level}),
    gamesTogether > 0 && i18n.t('people.gamesTogether', {count: gamesTogether}),
  );
}
