import {
  nextTier,
  pointsOf,
  trophyPointKinds,
  trophyThresholds,
  trophyTiers,
  type Progress,
  type TrophyKind,
} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/content/Card';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {pointKindLooks} from '../../../components/icons/looks';
import {Text} from '../../../components/Text';
import {TrophySlot} from './TrophySlot';

interface TrophyShelfProps {
  kind: TrophyKind;
  progress: Progress;
}

export function TrophyShelf({kind, progress}: TrophyShelfProps): ReactElement {
  const {t} = useTranslation();
  const pointKind = trophyPointKinds[kind];
  const points = pointsOf(progress, pointKind);
  const earned = progress.trophies.filter(trophy => trophy.kind === kind);
  const next = nextTier(points);
  const goal = next ? trophyThresholds[next] : points;
  const wayToGo = next
    ? t('progress.trophies.toNext', {
        points: goal - points,
        tier: t(`shared.trophyTier.${next}`),
      })
    : t('progress.trophies.complete');

  return (
    <Card className="gap-2">
      <SectionHeader
        title={t(`shared.trophyKind.${kind}`)}
        note={t('progress.pointsOfKind', {
          count: points,
          kind: t(`shared.pointKind.${pointKind}`),
        })}
      />
      <View className="flex-row">
        {trophyTiers.map(tier => (
          <TrophySlot
            key={tier}
            kind={kind}
            tier={tier}
            earnedAt={earned.find(trophy => trophy.tier === tier)?.earnedAt}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-3">
        <ProgressBar
          className="flex-1"
          fill={pointKindLooks[pointKind].fill}
          value={points / goal}
          label={wayToGo}
        />
        <Text variant="caption" tone="quiet">
          {wayToGo}
        </Text>
      </View>
    </Card>
  );
}
