import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import type {ColorRole} from '../../theme/palette';
import {useColors} from '../../theme/useColors';
import {type ProgressProps, useProgress} from './useProgress';

const SIZE = 92;
const THICKNESS = 8;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps extends ProgressProps {
  color?: ColorRole;
  /** Shown in the middle. */
  children?: ReactNode;
}

export function ProgressRing({
  color = 'ink',
  children,
  ...progress
}: ProgressRingProps): ReactElement {
  const stroke = useColors()[color];
  const {filled, accessibility} = useProgress(progress);
  const radius = (SIZE - THICKNESS) / 2;
  const length = 2 * Math.PI * radius;
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - filled.get()),
  }));
  const ring = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: radius,
    fill: 'none',
    stroke,
    strokeWidth: THICKNESS,
  };

  return (
    <View
      className="items-center justify-center"
      style={{width: SIZE, height: SIZE}}>
      <View
        {...accessibility}
        className="absolute inset-0"
        style={{transform: [{rotate: '-90deg'}]}}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...ring} strokeOpacity={0.14} />
          <AnimatedCircle
            {...ring}
            strokeDasharray={[length, length]}
            animatedProps={arc}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
