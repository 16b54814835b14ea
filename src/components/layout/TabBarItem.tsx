import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {Tappable} from '../buttons/Tappable';
import {type Glyph, Icon} from '../icons/Icon';
import {Text} from '../Text';

const WIDEST_LABEL = 110;
const HIGHEST_BADGE = 99;

export interface TabLook {
  label: string;
  icon: Glyph;
  badge?: number;
}

interface TabBarItemProps extends TabLook {
  active: boolean;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon,
  badge = 0,
  active,
  onPress,
}: TabBarItemProps): ReactElement {
  const {t} = useTranslation();
  const openness = useDerivedValue(() =>
    withTiming(active ? 1 : 0, {duration: 300}),
  );
  const pillStyle = useAnimatedStyle(() => ({opacity: openness.get()}));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: openness.get(),
    maxWidth: openness.get() * WIDEST_LABEL,
  }));

  return (
    <Tappable
      role="tab"
      aria-selected={active}
      aria-label={
        badge > 0 ? t('common.tabWithBadge', {label, count: badge}) : label
      }
      onPress={onPress}
      className="min-w-touch shrink grow flex-row items-center justify-center rounded-full px-2.5">
      <Animated.View style={[StyleSheet.absoluteFill, pillStyle]}>
        <View className="flex-1 rounded-full bg-ink" />
      </Animated.View>
      {/* On the narrowest phones the pill has room for its label alone. */}
      <View className={active ? 'hidden roomy:flex' : ''}>
        <Icon icon={icon} size={24} color="faint" />
        <Animated.View style={[StyleSheet.absoluteFill, pillStyle]}>
          <Icon icon={icon} size={24} color="onInk" />
        </Animated.View>
        {badge > 0 && !active && <Badge count={badge} />}
      </View>
      <Animated.View style={[{flexShrink: 1, overflow: 'hidden'}, labelStyle]}>
        <Text
          variant="smallLabel"
          tone="onInk"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="roomy:pl-1.5">
          {label}
        </Text>
      </Animated.View>
    </Tappable>
  );
}

function Badge({count}: {count: number}): ReactElement {
  const {t} = useTranslation();

  return (
    <View className="absolute -top-2 left-0 w-12 items-center">
      <View className="h-[18px] min-w-[18px] items-center justify-center rounded-full bg-lime px-1">
        <Text variant="tag" tone="night" allowFontScaling={false}>
          {count > HIGHEST_BADGE
            ? t('common.countOverflow', {limit: HIGHEST_BADGE})
            : count}
        </Text>
      </View>
    </View>
  );
}
