import {type ReactElement, useEffect} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Fades its children out and in, for as long as it is shown. */
export function Pulse({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true));
  }, [opacity]);

  return <Animated.View style={[style, pulse]}>{children}</Animated.View>;
}
