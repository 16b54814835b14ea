import type {
  BottomSheetBackgroundProps,
  BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {shadows} from '../../theme/shadows';

function Handle(): ReactElement {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-10 rounded-full bg-field-edge" />
    </View>
  );
}

function Background({style}: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      className="pointer-events-none rounded-t-sheet bg-page"
      style={[style, shadows.floating]}
    />
  );
}

/** Spread on any `BottomSheet` to give it the app's look and motion. */
export const sheetChrome = {
  handleComponent: Handle,
  backgroundComponent: Background,
  animationConfigs: {
    mass: 1,
    stiffness: 500,
    damping: 44,
    overshootClamping: true,
  },
  // By default the sheet is one slider to a screen reader, which hides what it holds.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
} satisfies Partial<BottomSheetProps>;
