import BottomSheet, {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {
  useMemo,
  useRef,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, useWindowDimensions, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {Tappable} from '../../../components/buttons/Tappable';
import {useTabBarRoom} from '../../../components/layout/useTabBarRoom';
import {sheetChrome} from '../../../components/sheets/sheetChrome';
import {useAndroidBack} from '../../shared/useAndroidBack';
import {FILTER_BAR_HEIGHT} from '../filters/FilterBar';
import type {ListProps} from './useListProps';

export const stops = {lowered: 0, resting: 1, raised: 2};

const HEADING_HEIGHT = 44;
const TWO_CARDS_HEIGHT = 256;

interface SheetHeights {
  lowered: number;
  resting: number;
}

export function useSheetHeights(): SheetHeights {
  const tabBar = useTabBarRoom();
  const {height} = useWindowDimensions();
  return {
    lowered: tabBar + HEADING_HEIGHT,
    resting: tabBar + Math.min(TWO_CARDS_HEIGHT, Math.round(height * 0.3)),
  };
}

interface ListSheetProps {
  list: ListProps;
  stop: number;
  onStop(stop: number): void;
  /** Floats above the sheet's right corner, and sinks with it. */
  rider: ReactNode;
}

export function ListSheet({
  list,
  stop,
  onStop,
  rider,
}: ListSheetProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useRef<BottomSheet>(null);
  const {lowered, resting} = useSheetHeights();
  const snapPoints = useMemo(
    () => [lowered, resting, '100%'],
    [lowered, resting],
  );
  const index = useSharedValue(stops.resting);
  const sinking = useAnimatedStyle(() => ({
    bottom: interpolate(index.get(), [0, 1], [lowered, resting], 'clamp'),
  }));

  const isRaised = stop === stops.raised;
  const raise = (): void => sheet.current?.expand();
  useAndroidBack(isRaised, () => sheet.current?.snapToIndex(stops.resting));

  // The list scrolls only once raised, and a wheel or a keyboard cannot drag.
  const raiseInBrowser = Platform.select<object>({
    web: {
      onWheel: raise,
      onKeyUp: ({key}: KeyboardEvent) => key === 'Tab' && raise(),
    },
  });

  return (
    <>
      <Animated.View style={[{position: 'absolute', right: 0}, sinking]}>
        <View className="mb-3 mr-gutter">{rider}</View>
      </Animated.View>
      <BottomSheet
        ref={sheet}
        {...sheetChrome}
        handleComponent={null}
        index={stops.resting}
        snapPoints={snapPoints}
        topInset={FILTER_BAR_HEIGHT}
        enableDynamicSizing={false}
        animateOnMount={false}
        animatedIndex={index}
        onChange={onStop}>
        <Tappable
          aria-label={t(isRaised ? 'map.list.lower' : 'map.list.raise')}
          className="z-10 -mb-6 h-touch w-16 self-center rounded-field"
          onPress={() =>
            sheet.current?.snapToIndex(isRaised ? stops.resting : stop + 1)
          }>
          <sheetChrome.handleComponent />
        </Tappable>
        <View className="flex-1" {...raiseInBrowser}>
          <BottomSheetFlatList {...list} />
        </View>
      </BottomSheet>
    </>
  );
}
