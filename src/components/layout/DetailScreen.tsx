import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../Text';
import {HEADER_BAR_HEIGHT, HeaderBar} from './HeaderBar';
import {pageScrolling} from './pageScrolling';
import {ScreenFrame} from './ScreenFrame';
import {StatusBarOnArtwork} from './StatusBarOnArtwork';
import {useParallax} from './useParallax';

const ARTWORK_HEIGHT = 204;
const PANEL_OVERLAP = 28;

interface DetailScreenProps {
  /** Fades into the header on scrolling; the body shows the screen's own heading. */
  title: string;
  /** Fills the top of the screen. */
  artwork: ReactNode;
  onBack: () => void;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function DetailScreen({
  title,
  artwork,
  onBack,
  actions,
  footer,
  children,
}: DetailScreenProps): ReactElement {
  const {top} = useSafeAreaInsets();
  const parallax = useParallax(
    ARTWORK_HEIGHT - PANEL_OVERLAP - HEADER_BAR_HEIGHT,
  );

  return (
    <ScreenFrame footer={footer}>
      {!parallax.isArtworkCovered && (
        <StatusBarOnArtwork barStyle="dark-content" />
      )}
      <View className="absolute inset-x-0 top-0 z-10">
        <Animated.View style={[StyleSheet.absoluteFill, parallax.headerStyle]}>
          <View className="flex-1 border-b border-hairline bg-page" />
        </Animated.View>
        <HeaderBar onBack={onBack} backVariant="card" actions={actions}>
          <Animated.View aria-hidden style={parallax.titleStyle}>
            {parallax.isArtworkCovered && (
              <Text
                variant="subheading"
                numberOfLines={1}
                className="text-center">
                {title}
              </Text>
            )}
          </Animated.View>
        </HeaderBar>
      </View>
      <Animated.ScrollView
        {...pageScrolling}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={parallax.onScroll}
        contentContainerStyle={{flexGrow: 1}}>
        <Animated.View
          style={[{height: top + ARTWORK_HEIGHT}, parallax.artworkStyle]}>
          {artwork}
        </Animated.View>
        <View
          className="grow gap-3 rounded-t-sheet bg-page p-gutter"
          style={{marginTop: -PANEL_OVERLAP}}>
          {children}
        </View>
      </Animated.ScrollView>
    </ScreenFrame>
  );
}
