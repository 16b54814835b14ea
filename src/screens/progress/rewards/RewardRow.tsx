import type {EarnedReward} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {InfoRow} from '../../../components/content/InfoRow';
import {Icon} from '../../../components/icons/Icon';
import {CheckCircleIcon} from '../../../components/icons/icons';
import {useClaimReward} from '../../../hooks/progress/points';
import {joinFacts} from '../../../utils/format';
import {formatDate} from '../../../utils/formatTime';
import {WriteButton} from '../../shared/WriteButton';
import {WriteFailure} from '../../shared/WriteFailure';
import {RewardPicture} from './RewardPicture';

interface RewardRowProps {
  reward: EarnedReward;
  onShowVoucher(reward: EarnedReward): void;
}

export function RewardRow({
  reward,
  onShowVoucher,
}: RewardRowProps): ReactElement {
  const {t} = useTranslation();
  const {title, claimedAt} = reward;
  const claim = useClaimReward(reward.level, claimed => onShowVoucher(claimed));
  const level = t('common.level', {level: reward.level});
  const picture = <RewardPicture imageId={reward.imageId} />;

  if (claimedAt) {
    return (
      <InfoRow
        leading={picture}
        title={title}
        subtitle={joinFacts(
          level,
          t('progress.rewards.claimed', {date: formatDate(claimedAt)}),
        )}
        trailing={<Icon icon={CheckCircleIcon} color="success" size={22} />}
        onPress={() => onShowVoucher(reward)}
      />
    );
  }
  return (
    <>
      <InfoRow
        leading={picture}
        title={title}
        subtitle={level}
        trailing={
          <WriteButton
            size="small"
            label={t('progress.rewards.claim')}
            aria-label={t('progress.rewards.claimNamed', {title})}
            loading={claim.isPending}
            onPress={claim.mutate}
          />
        }
      />
      <WriteFailure write={claim} />
    </>
  );
}
