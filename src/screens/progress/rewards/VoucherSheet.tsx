import type {EarnedReward} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Glow} from '../../../components/artwork/Glow';
import {Button} from '../../../components/buttons/Button';
import {Sheet} from '../../../components/sheets/Sheet';
import {Text} from '../../../components/Text';
import {RewardPicture} from './RewardPicture';

/** The tear line of a ticket, with a notch at each end. */
function Perforation(): ReactElement {
  return (
    <View className="-mx-3 flex-row items-center gap-2">
      <View className="h-6 w-6 rounded-full bg-page" />
      <View className="flex-1 rounded-sm border border-dashed border-hairline" />
      <View className="h-6 w-6 rounded-full bg-page" />
    </View>
  );
}

function Voucher({reward}: {reward: EarnedReward}): ReactElement {
  const {t} = useTranslation();

  return (
    <View className="overflow-hidden rounded-card bg-card">
      <View className="items-center gap-1 px-5 pb-2 pt-6">
        <Glow color="yellow" from="top" />
        <RewardPicture imageId={reward.imageId} size={84} />
        <Text variant="heading" className="mt-2 text-center">
          {reward.title}
        </Text>
        <Text tone="quiet" className="text-center">
          {reward.description}
        </Text>
      </View>
      <Perforation />
      <View className="items-center px-5 pb-5 pt-1">
        <Text variant="caption" tone="quiet">
          {t('progress.rewards.reference')}
        </Text>
        <Text selectable variant="title" className="tracking-widest">
          {reward.reference}
        </Text>
      </View>
    </View>
  );
}

interface VoucherSheetProps {
  reward: EarnedReward | null;
  onClose(): void;
}

export function VoucherSheet({
  reward,
  onClose,
}: VoucherSheetProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Sheet
      open={reward !== null}
      title={t('progress.rewards.voucher')}
      onClose={onClose}>
      {reward && <Voucher reward={reward} />}
      <Text variant="caption" tone="quiet" className="text-center">
        {t('progress.rewards.keep')}
      </Text>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
