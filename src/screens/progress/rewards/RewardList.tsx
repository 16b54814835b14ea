import type {EarnedReward, Reward} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextLink} from '../../../components/buttons/TextLink';
import {Card} from '../../../components/content/Card';
import {InfoRow} from '../../../components/content/InfoRow';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {Icon} from '../../../components/icons/Icon';
import {LockIcon} from '../../../components/icons/icons';
import {RewardPicture} from './RewardPicture';
import {RewardRow} from './RewardRow';
import {VoucherSheet} from './VoucherSheet';

/** Older rewards fold away once they are claimed. */
const ALWAYS_SHOWN = 2;

interface RewardListProps {
  rewards: EarnedReward[];
  next: Reward | null;
}

export function RewardList({
  rewards,
  next,
}: RewardListProps): ReactElement | null {
  const {t} = useTranslation();
  const [voucher, setVoucher] = useState<EarnedReward | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const shown = rewards.filter(
    ({claimedAt}, place) => showsAll || !claimedAt || place < ALWAYS_SHOWN,
  );

  if (rewards.length === 0 && !next) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('progress.rewards.title')} className="mt-1" />
      <Card padding="rows">
        {shown.map(reward => (
          <RewardRow
            key={reward.level}
            reward={reward}
            onShowVoucher={setVoucher}
          />
        ))}
        {next && (
          <InfoRow
            leading={<RewardPicture locked imageId={next.imageId} />}
            title={next.title}
            subtitle={t('progress.rewards.next', {level: next.level})}
            trailing={<Icon icon={LockIcon} color="faint" size={22} />}
          />
        )}
        {shown.length < rewards.length && (
          <TextLink
            label={t('progress.rewards.showAll')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
      <VoucherSheet reward={voucher} onClose={() => setVoucher(null)} />
    </>
  );
}
