import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {shadows} from '../../theme/shadows';
import {Logo} from '../artwork/Logo';
import {Tappable} from '../buttons/Tappable';
import {Icon} from '../icons/Icon';
import {BoltIcon} from '../icons/icons';
import {Avatar} from '../people/Avatar';
import {Text} from '../Text';

interface TabHeaderProps {
  title: string;
  level: number;
  avatarId: number | null;
  onOpenProfile: () => void;
}

export function TabHeader({
  title,
  level,
  avatarId,
  onOpenProfile,
}: TabHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();

  return (
    <View
      className="z-10 rounded-b-sheet bg-card"
      style={[shadows.card, {paddingTop: top}]}>
      <View className="flex-row items-center gap-2 px-gutter py-3.5">
        <View className="-ml-1 hidden min-[375px]:flex">
          <Logo />
        </View>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1 max-roomy:text-[17px]">
          {title}
        </Text>
        <View className="min-h-9 flex-row items-center gap-1 rounded-full bg-page px-3">
          <Icon icon={BoltIcon} size={14} color="iris" />
          <Text variant="smallLabel" maxFontSizeMultiplier={1.3}>
            {t('common.level', {level})}
          </Text>
        </View>
        <Tappable
          aria-label={t('common.openProfile')}
          onPress={onOpenProfile}
          className="rounded-full">
          <Avatar ring avatarId={avatarId} size={48} />
        </Tappable>
      </View>
    </View>
  );
}
