import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar, type StatusBarProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Artwork is the same in both themes, so the status bar over it must be too. */
export function StatusBarOnArtwork({
  barStyle,
}: Pick<StatusBarProps, 'barStyle'>): ReactElement | null {
  const isFocused = useIsFocused();
  // The offline banner takes the top inset, and the status bar with it.
  const reachesTop = useSafeAreaInsets().top > 0;

  return isFocused && reachesTop ? <StatusBar barStyle={barStyle} /> : null;
}
