import {
  bestTier,
  trophyKinds,
  type Person,
  type Trophy,
  type TrophyKind,
} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Glow} from '../../components/artwork/Glow';
import {TrophyCup} from '../../components/artwork/TrophyCup';
import {Card} from '../../components/content/Card';
import {Skeleton} from '../../components/feedback/Skeleton';
import {Avatar} from '../../components/people/Avatar';
import {Text} from '../../components/Text';
import type {Read} from '../../hooks/api/useRead';
import {useMe} from '../../hooks/useMe';
import {ProblemNotice} from '../shared/ProblemNotice';

interface PersonSummaryProps {
  person: Person;
  card: Read<'getPerson'>;
}

export function PersonSummary({
  person,
  card,
}: PersonSummaryProps): ReactElement {
  const {t} = useTranslation();
  const isMe = useMe().id === person.id;
  const {avatarId, level} = card.data ?? person;

  return (
    <Card className="gap-4 overflow-hidden">
      <Glow color="violet" from="topRight" strength={0.35} />
      <View className="flex-row items-center gap-4">
        <Avatar ring avatarId={avatarId} size={80} />
        <View className="flex-1">
          <Text variant="title">{t('common.level', {level})}</Text>
          {card.data && (
            <Text tone="quiet">
              {isMe
                ? t('people.you')
                : t('people.gamesTogether', {count: card.data.gamesTogether})}
            </Text>
          )}
        </View>
      </View>
      <Trophies card={card} />
    </Card>
  );
}

function Trophies({
  card: {data, error, refetch},
}: Pick<PersonSummaryProps, 'card'>): ReactElement {
  if (data) {
    return (
      <View className="flex-row flex-wrap justify-around gap-y-1 rounded-field bg-page py-3 max-roomy:-mx-2">
        {trophyKinds.map(kind => (
          <BestTrophy key={kind} kind={kind} trophies={data.trophies} />
        ))}
      </View>
    );
  }
  return error ? (
    <ProblemNotice problem={error} onRetry={refetch} />
  ) : (
    <Skeleton className="h-[116px] rounded-field" />
  );
}

function BestTrophy({
  kind,
  trophies,
}: {
  kind: TrophyKind;
  trophies: Trophy[];
}): ReactElement {
  const {t} = useTranslation();
  const best = bestTier(trophies, kind);

  return (
    <View accessible className="items-center">
      <TrophyCup kind={kind} tier={best ?? 'bronze'} locked={!best} size={52} />
      <Text variant="tag" className="mt-1.5 max-roomy:text-[10px]">
        {t(`shared.trophyKind.${kind}`)}
      </Text>
      <Text variant="caption" tone="quiet">
        {best ? t(`shared.trophyTier.${best}`) : t('people.noTrophy')}
      </Text>
    </View>
  );
}
