import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const PIECES = 42;
const DURATION_MS = 1600;
const FALL = 260;
// Turning by the golden angle spreads the pieces evenly with no visible pattern.
const GOLDEN_ANGLE = 2.39996;

const shapes = [
  'h-3.5 w-2 rounded-sm bg-lime',
  'h-2.5 w-2.5 rounded-full bg-iris',
  'h-2 w-3.5 rounded-sm bg-pink',
  'h-3 w-1.5 rounded-sm bg-sky',
  'h-2.5 w-2.5 rounded-sm bg-yellow',
  'h-2 w-2 rounded-full bg-orange',
];

/** One burst of confetti over its parent as it mounts. A new `key` plays it again. */
export function Celebration(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const time = useSharedValue(0);

  useEffect(() => {
    time.set(withTiming(1, {duration: DURATION_MS, easing: Easing.linear}));
  }, [time]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 overflow-hidden">
      {Array.from({length: PIECES}, (_, index) => (
        <Confetto key={index} index={index} time={time} />
      ))}
    </View>
  );
}

function Confetto({
  index,
  time,
}: {
  index: number;
  time: SharedValue<number>;
}): ReactElement {
  const angle = index * GOLDEN_ANGLE;
  const reach = 40 + 170 * Math.sqrt(index / PIECES);

  const flight = useAnimatedStyle(() => {
    const elapsed = time.get();
    const distance = reach * (1 - (1 - elapsed) ** 4);
    return {
      opacity: interpolate(elapsed, [0, 0.03, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        {translateX: Math.cos(angle) * distance},
        {translateY: Math.sin(angle) * distance + FALL * elapsed ** 2},
        {rotate: `${angle + elapsed * 12 * Math.cos(angle)}rad`},
      ],
    };
  });

  return (
    <Animated.View
      style={[{position: 'absolute', left: '50%', top: '35%'}, flight]}>
      <View className={shapes[index % shapes.length]} />
    </Animated.View>
  );
}
