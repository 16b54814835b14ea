import type {KeyboardEvent, ReactElement, ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {usePageSwipe} from './usePageSwipe';

const arrowKeys: Record<string, number> = {ArrowLeft: -1, ArrowRight: 1};

interface PagerProps {
  page: number;
  /** Draws the page so many before or after the one on show. */
  renderPage(offset: number): ReactNode;
  onTurn(pages: number): void;
  /** Takes the height that is left, rather than that of its page. */
  fill?: boolean;
}

/** Endless pages side by side, turned by a swipe or an arrow key. */
export function Pager({
  page,
  renderPage,
  onTurn,
  fill = false,
}: PagerProps): ReactElement {
  const {gesture, position, isSwiping, onLayout} = usePageSwipe(page, onTurn);

  const turnByKey = (event: KeyboardEvent<HTMLElement>): void => {
    const pages = arrowKeys[event.key];
    if (pages && !event.altKey && !event.metaKey) {
      // The page that holds the focus is about to go.
      event.currentTarget.focus();
      onTurn(pages);
    }
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        className={`web:overflow-x-clip web:outline-none ${fill ? 'flex-1' : ''}`}
        onLayout={onLayout}
        {...Platform.select<object>({
          web: {tabIndex: -1, onKeyDown: turnByKey},
        })}>
        {(isSwiping ? [-1, 0, 1] : [0]).map(offset => (
          <Page
            key={page + offset}
            number={page + offset}
            position={position}
            inFlow={offset === 0 && !fill}>
            {renderPage(offset)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  number: number;
  position: SharedValue<number>;
  /** Whether it gives the pager its height. */
  inFlow: boolean;
  children: ReactNode;
}

function Page({number, position, inFlow, children}: PageProps): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: `${(number - position.get()) * 100}%`}],
  }));

  return (
    <Animated.View style={[!inFlow && StyleSheet.absoluteFill, slide]}>
      {children}
    </Animated.View>
  );
}
