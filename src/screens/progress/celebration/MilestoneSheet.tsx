import {useNavigation} from '@react-navigation/native';
import {
  pointsForLevel,
  trophyPointKinds,
  trophyThresholds,
  type TrophySlot,
} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TrophyCup} from '../../../components/artwork/TrophyCup';
import {Sheet} from '../../../components/sheets/Sheet';
import type {Milestone} from '../../../hooks/progress/milestones';
import {Fanfare} from './Fanfare';
import {LevelMedal} from './LevelMedal';

interface Closable {
  onClose(): void;
}

function NewLevel({level, onClose}: Closable & {level: number}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();

  return (
    <Fanfare
      picture={<LevelMedal level={level} />}
      glow="iris"
      headline={t('progress.celebration.level', {level})}
      message={t('progress.celebration.levelMessage', {
        points: pointsForLevel(level),
      })}
      action={{
        label: t('progress.celebration.toReward'),
        onPress: () => navigate('Tabs', {screen: 'Progress'}, {pop: true}),
      }}
      onClose={onClose}
    />
  );
}

function NewTrophy({kind, tier, onClose}: Closable & TrophySlot): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();

  return (
    <Fanfare
      picture={<TrophyCup kind={kind} tier={tier} size={140} />}
      glow="yellow"
      headline={t('progress.celebration.trophy', {
        kind: t(`shared.trophyKind.${kind}`),
        tier: t(`shared.trophyTier.${tier}`),
      })}
      message={t('progress.celebration.trophyMessage', {
        points: trophyThresholds[tier],
        kind: t(`shared.pointKind.${trophyPointKinds[kind]}`),
      })}
      action={{
        label: t('progress.celebration.toCabinet'),
        onPress: () => navigate('Trophies'),
      }}
      onClose={onClose}
    />
  );
}

interface MilestoneSheetProps extends Closable {
  milestone: Milestone;
  open: boolean;
}

export function MilestoneSheet({
  milestone,
  open,
  onClose,
}: MilestoneSheetProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Sheet
      open={open}
      title={t(`progress.celebration.title.${milestone.type}`)}
      onClose={onClose}>
      {milestone.type === 'level_up' ? (
        <NewLevel level={milestone.level} onClose={onClose} />
      ) : (
        <NewTrophy
          kind={milestone.kind}
          tier={milestone.tier}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
