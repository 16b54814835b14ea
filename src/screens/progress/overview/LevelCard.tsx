import {levelProgress, totalPoints, type PointTotals} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Glow} from '../../../components/artwork/Glow';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {Avatar} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {useMe} from '../../../hooks/useMe';

export function LevelCard({totals}: {totals: PointTotals}): ReactElement {
  const {t} = useTranslation();
  const total = totalPoints(totals);
  const {level, pointsToNext, fraction} = levelProgress(total);
  const wayToGo = t('progress.toNextLevel', {
    count: pointsToNext,
    level: level + 1,
  });

  return (
    <View className="gap-3 overflow-hidden rounded-card border border-snow/10 bg-night p-5">
      <Glow color="iris" from="right" strength={1} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" tone="snow">
            {t('progress.points', {count: total})}
          </Text>
          <Text variant="display" tone="snow">
            {t('common.level', {level})}
          </Text>
        </View>
        <Avatar ring avatarId={useMe().avatarId} size={68} />
      </View>
      <ProgressBar variant="hero" value={fraction} label={wayToGo} />
      <Text variant="caption" tone="snow">
        {wayToGo}
      </Text>
    </View>
  );
}
