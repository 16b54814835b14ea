import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../buttons/IconButton';
import {ChevronLeftIcon} from '../icons/icons';

export const HEADER_BAR_HEIGHT = 72;

interface HeaderBarProps {
  onBack?: () => void;
  backVariant: 'outline' | 'card';
  actions?: ReactNode;
  children: ReactNode;
}

export function HeaderBar({
  onBack,
  backVariant,
  actions,
  children,
}: HeaderBarProps): ReactElement {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();

  return (
    <View
      className="flex-row items-center gap-2 px-gutter"
      style={{paddingTop: top, minHeight: top + HEADER_BAR_HEIGHT}}>
      <View className="w-touch">
        {onBack && (
          <IconButton
            variant={backVariant}
            icon={ChevronLeftIcon}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <View className="flex-1">{children}</View>
      <View className="min-w-touch flex-row items-center justify-end gap-2">
        {actions}
      </View>
    </View>
  );
}
