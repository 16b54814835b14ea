import {useRef, type Ref} from 'react';
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import {pageScrolling} from './pageScrolling';

/** For the error line under a field. */
const ROOM_BELOW = 28;

type FormScrolling = ScrollViewProps & {ref?: Ref<ScrollView>};

/**
 * Keeps the focused field in view when the keyboard shortens its page.
 * Android and browsers do that by themselves.
 */
export function useFormScrolling(): FormScrolling {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);

  function revealField({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const page = scroller.current?.getNativeScrollRef();
    const field = TextInput.State.currentlyFocusedInput();
    if (page && field) {
      field.measureLayout(page, (_left, top, _width, height) => {
        const y = top + height + ROOM_BELOW - layout.height;
        if (y > offset.current) {
          scroller.current?.scrollTo({y});
        }
      });
    }
  }

  return Platform.select<FormScrolling>({
    ios: {
      ...pageScrolling,
      ref: scroller,
      onLayout: revealField,
      onScroll({nativeEvent}) {
        offset.current = nativeEvent.contentOffset.y;
      },
    },
    default: pageScrolling,
  });
}
