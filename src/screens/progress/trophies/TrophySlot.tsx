import {trophyThresholds, type TrophySlot as Slot} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Glow} from '../../../components/artwork/Glow';
import {TrophyCup} from '../../../components/artwork/TrophyCup';
import {Text} from '../../../components/Text';
import {formatNumber} from '../../../utils/format';
import {formatDate} from '../../../utils/formatTime';

export function TrophySlot({
  kind,
  tier,
  earnedAt,
}: Slot & {earnedAt?: string}): ReactElement {
  const {t} = useTranslation();
  const facts = {
    kind: t(`shared.trophyKind.${kind}`),
    tier: t(`shared.trophyTier.${tier}`),
    threshold: formatNumber(trophyThresholds[tier]),
    date: earnedAt && formatDate(earnedAt),
  };
  const label = earnedAt
    ? t('progress.trophies.earnedSlot', facts)
    : t('progress.trophies.lockedSlot', facts);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-1 items-center">
      <View className="w-full items-center pt-2">
        {earnedAt && <Glow color="yellow" from="center" />}
        <TrophyCup kind={kind} tier={tier} locked={!earnedAt} size={72} />
      </View>
      <View className="mb-2 h-1.5 w-full bg-hairline" />
      <Text variant="label">{facts.tier}</Text>
      <Text variant="caption" tone="quiet">
        {facts.threshold}
      </Text>
      {earnedAt && (
        <Text variant="tag" tone="success" className="text-center">
          {facts.date}
        </Text>
      )}
    </View>
  );
}
