import {Platform, type FlatListProps, type ScrollViewProps} from 'react-native';

export const pageScrolling = {
  // The first tap presses a button even while the keyboard is open.
  keyboardShouldPersistTaps: 'handled',
  // Lets a browser's arrow keys scroll a page that holds no control.
  tabIndex: Platform.select<0>({web: 0}),
} satisfies ScrollViewProps;

/** A list draws a screenful first, then two more each way, a few rows a frame. */
export const listWindow = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 4,
  windowSize: 5,
} satisfies Partial<FlatListProps<unknown>>;
