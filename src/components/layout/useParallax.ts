import {useState} from 'react';
import type {ViewStyle} from 'react-native';
import {
  Extrapolation,
  interpolate,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const ARTWORK_SPEED = 0.25;
const FADE_DISTANCE = 60;

type MovingStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

interface Parallax {
  onScroll: ReturnType<typeof useAnimatedScrollHandler>;
  artworkStyle: MovingStyle;
  headerStyle: MovingStyle;
  titleStyle: MovingStyle;
  isArtworkCovered: boolean;
}

function shareOf(offset: number, from: number, to: number): number {
  'worklet';
  return interpolate(offset, [from, to], [0, 1], Extrapolation.CLAMP);
}

/** `travel` is how far the panel scrolls before it meets the header. */
export function useParallax(travel: number): Parallax {
  const lag = useReducedMotion() ? 0 : 1 - ARTWORK_SPEED;
  const offset = useSharedValue(0);
  const [isArtworkCovered, setArtworkCovered] = useState(false);

  useAnimatedReaction(
    () => offset.get() > travel,
    (isCovered, wasCovered) => {
      if (isCovered !== wasCovered) {
        scheduleOnRN(setArtworkCovered, isCovered);
      }
    },
  );

  return {
    isArtworkCovered,
    onScroll: useAnimatedScrollHandler(event => {
      offset.set(event.contentOffset.y);
    }),
    artworkStyle: useAnimatedStyle<ViewStyle>(() => ({
      opacity: 1 - shareOf(offset.get(), travel - FADE_DISTANCE, travel),
      transform: [{translateY: offset.get() * lag}],
    })),
    headerStyle: useAnimatedStyle<ViewStyle>(() => ({
      opacity: offset.get() > travel ? 1 : 0,
    })),
    titleStyle: useAnimatedStyle<ViewStyle>(() => ({
      opacity: shareOf(offset.get(), travel, travel + FADE_DISTANCE),
    })),
  };
}
