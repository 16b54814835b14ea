import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {type Fill, fills} from '../../theme/fills';
import {type ProgressProps, useProgress} from './useProgress';

const variants = {
  regular: {track: 'bg-hairline', bar: 'h-2'},
  /** Thicker, for a card that is dark in both themes. */
  hero: {track: 'bg-snow/20', bar: 'h-3'},
};

interface ProgressBarProps extends ProgressProps {
  fill?: Fill;
  variant?: keyof typeof variants;
  className?: string;
}

export function ProgressBar({
  fill = 'lime',
  variant = 'regular',
  className = '',
  ...progress
}: ProgressBarProps): ReactElement {
  const {filled, accessibility} = useProgress(progress);
  const width = useAnimatedStyle(() => ({width: `${filled.get() * 100}%`}));
  const {track, bar} = variants[variant];

  return (
    <View
      {...accessibility}
      className={`overflow-hidden rounded-full ${track} ${className}`}>
      <Animated.View style={width}>
        <View className={`rounded-full ${bar} ${fills[fill].className}`} />
      </Animated.View>
    </View>
  );
}
