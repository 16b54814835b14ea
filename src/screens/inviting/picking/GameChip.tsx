import {toLocalDay, type PastGame} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tappable} from '../../../components/buttons/Tappable';
import {CheckMark} from '../../../components/forms/CheckMark';
import {AvatarStack} from '../../../components/people/AvatarStack';
import {Text} from '../../../components/Text';
import {joinFacts} from '../../../utils/format';
import {formatShortDay} from '../../../utils/formatTime';
import type {Draft} from './useDraft';

/** Chooses all of a past game's players at once. */
export function GameChip({
  game,
  draft,
}: {
  game: PastGame;
  draft: Draft;
}): ReactElement {
  const {t} = useTranslation();
  const {title, start, timeZone, players} = game;
  const isChosen = players.every(draft.has);

  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      className="flex-row items-center gap-2.5 rounded-full border border-card-edge bg-card py-1.5 pl-2.5 pr-3"
      onPress={() => draft.toggle(players)}>
      <AvatarStack avatarIds={players.map(({avatarId}) => avatarId)} max={3} />
      <View>
        <Text variant="smallLabel" numberOfLines={1} className="max-w-40">
          {title}
        </Text>
        <Text variant="caption" tone="quiet">
          {joinFacts(
            formatShortDay(toLocalDay(start, timeZone)),
            t('inviting.pick.players', {count: players.length}),
          )}
        </Text>
      </View>
      <CheckMark checked={isChosen} />
    </Tappable>
  );
}
