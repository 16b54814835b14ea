// The bottom sheet passes dependency lists to Reanimated's hooks, and looks for
// a native scroll view that the test renderer does not have.
const fromBottomSheet =
  /Dependencies should only be used on the web|scrollable node handle/;

export const isOurWarning = (message: unknown) =>
  !fromBottomSheet.test(String(message));
