import type {Activity} from '@turnout/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../components/content/Tag';
import {pointKindLooks} from '../../components/icons/looks';
import {useNow} from '../../hooks/useNow';
import {markOf} from '../event/marks';
import {MarkTag} from '../event/parts/MarkTag';
import {PlayAgainButton} from '../hosting/PlayAgainButton';
import {ActivityCard} from './ActivityCard';

export const PastCard = memo(function PastCard({
  activity,
}: {
  activity: Activity;
}): ReactElement {
  const {t} = useTranslation();
  const {event, points, allowsUserEvents} = activity;
  const mark = markOf(activity, useNow());

  return (
    <ActivityCard event={event}>
      <View className="min-h-9 flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          {points.map(({kind, amount}) => (
            <Tag
              key={kind}
              icon={pointKindLooks[kind].icon}
              fill={pointKindLooks[kind].softFill}
              label={t('activities.points', {
                count: amount,
                kind: t(`shared.pointKind.${kind}`),
              })}
            />
          ))}
          {points.length === 0 && mark && <MarkTag mark={mark} />}
        </View>
        <PlayAgainButton
          event={{...event, venue: {allowsUserEvents}}}
          size="small"
          variant="outline"
          icon={undefined}
        />
      </View>
    </ActivityCard>
  );
});
