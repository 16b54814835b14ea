import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const MARGIN = 16;

/** How far above the bottom edge the tab bar floats. */
export function useTabBarLift(): number {
  return Math.max(useSafeAreaInsets().bottom, MARGIN);
}

/** The bottom padding with which a tab's content ends clear of the bar. */
export function useTabBarRoom(): number {
  return useTabBarLift() + TAB_BAR_HEIGHT + MARGIN;
}
