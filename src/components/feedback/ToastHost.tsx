import {type ReactElement, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import type {ToastContent} from './showToast';
import {ToastCard} from './ToastCard';

const config: ToastConfig = {
  // The library keeps a hidden toast mounted, where a keyboard could still reach it.
  card: ({isVisible, props}: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

const slide = {type: 'timing', duration: 220} as const;
const instant = {type: 'timing', duration: 0} as const;

/** Mounted once, after the navigator. */
export function ToastHost(): ReactElement {
  const {top} = useSafeAreaInsets();
  const [isMotionReduced, setMotionReduced] = useState(false);

  // Not Reanimated's hook, which would bring that library into the first screen.
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
  }, []);

  return (
    <Toast
      type="card"
      config={config}
      topOffset={top + 8}
      animationConfig={isMotionReduced ? instant : slide}
    />
  );
}
