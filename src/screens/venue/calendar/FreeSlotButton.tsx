import {toLocalDay} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tappable} from '../../../components/buttons/Tappable';
import {Icon} from '../../../components/icons/Icon';
import {PlusCircleIcon} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';
import {formatDay, formatHours} from '../../../utils/formatTime';
import type {FreeSlot} from '../layout/freeSlots';
import type {Frame} from './metrics';

interface FreeSlotButtonProps {
  slot: FreeSlot;
  timeZone: string;
  frame: Frame;
  /** Only the suggested slot is drawn; the others show when pressed. */
  isSuggested: boolean;
  onPress(): void;
}

export function FreeSlotButton({
  slot: {start, offerMin},
  timeZone,
  frame,
  isSuggested,
  onPress,
}: FreeSlotButtonProps): ReactElement {
  const {t} = useTranslation();
  const hours = formatHours({start, durationMin: offerMin}, timeZone);
  const offer = t('venue.freeSlot', {hours});
  const day = formatDay(toLocalDay(start, timeZone));

  return (
    <Tappable
      aria-label={`${offer}, ${day}`}
      // A week has over a hundred, and a keyboard has the form's own picker.
      tabIndex={isSuggested ? 0 : -1}
      className="absolute inset-x-0 rounded-xl py-px active:bg-violet-soft web:hover:bg-violet-soft/50"
      style={frame}
      onPress={onPress}>
      {isSuggested && (
        <View className="flex-1 flex-row items-center gap-2 rounded-xl border border-dashed border-link bg-violet-soft/30 px-3">
          <Icon icon={PlusCircleIcon} size={22} color="link" />
          <Text
            variant="label"
            tone="link"
            numberOfLines={2}
            className="shrink">
            {offer}
          </Text>
        </View>
      )}
    </Tappable>
  );
}
