import {useLayoutEffect, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {usePanGesture, type PanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useBrowserEvent} from '../../../hooks/useBrowserEvent';

const SLIDE = {duration: 220, easing: Easing.out(Easing.cubic)};
/** A flick counts as if it went on for this long. */
const FLICK_SECONDS = 0.2;
/** The share of the width that a swipe must cover to turn the page. */
const TURNING_POINT = 0.3;
/** How far off a page starts when a button, not a swipe, brings it in. */
const ENTRANCE = 0.2;

interface PageSwipe {
  gesture: PanGesture;
  /** The page in view, with a fraction while it slides. */
  position: SharedValue<number>;
  isSwiping: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

export function usePageSwipe(
  page: number,
  onTurn: (pages: number) => void,
): PageSwipe {
  const position = useSharedValue(page);
  const width = useSharedValue(1);
  const [isSwiping, setSwiping] = useState(false);

  // A mouse that swipes from a button would click it on letting go.
  useBrowserEvent('click', isSwiping, event => event.stopPropagation());

  useLayoutEffect(() => {
    setSwiping(false);
    position.set(clamp(position.get(), page - ENTRANCE, page + ENTRANCE));
    position.set(withTiming(page, SLIDE));
  }, [page, position]);

  const settle = (pages: number): void => {
    setSwiping(false);
    onTurn(pages);
  };

  const gesture = usePanGesture({
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setSwiping, true);
    },
    onUpdate: ({changeX}) => {
      'worklet';
      const dragged = position.get() - changeX / width.get();
      position.set(clamp(dragged, page - 1, page + 1));
    },
    onDeactivate: ({velocityX}) => {
      'worklet';
      const flick = (velocityX * FLICK_SECONDS) / width.get();
      const reach = position.get() - page - flick;
      const pages = Math.abs(reach) > TURNING_POINT ? Math.sign(reach) : 0;
      position.set(
        withTiming(page + pages, SLIDE, finished => {
          if (finished) {
            scheduleOnRN(settle, pages);
          }
        }),
      );
    },
  });

  return {
    gesture,
    position,
    isSwiping,
    onLayout: event => width.set(event.nativeEvent.layout.width),
  };
}
