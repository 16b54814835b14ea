import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** A pulsing block; `className` gives its size and corners. */
export function Skeleton({className}: {className: string}): ReactElement {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Animated.View style={[StyleSheet.absoluteFill, pulse]}>
        <View className="flex-1 bg-hairline" />
      </Animated.View>
    </View>
  );
}
