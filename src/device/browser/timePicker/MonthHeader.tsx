import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/buttons/IconButton';
import {
  ChevronLeftIcon,
  ChevronRightIcon,
} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';

interface MonthHeaderProps {
  title: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(months: number): void;
}

export function MonthHeader({
  title,
  hasPrevious,
  hasNext,
  onStep,
}: MonthHeaderProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Text aria-live="polite" variant="subheading" className="flex-1">
        {title}
      </Text>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('device.timePicker.previousMonth')}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRightIcon}
        label={t('device.timePicker.nextMonth')}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
