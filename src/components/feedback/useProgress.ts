import {useEffect} from 'react';
import type {ViewProps} from 'react-native';
import {
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export interface ProgressProps {
  /** From 0 to 1. */
  value: number;
  /** For screen readers. */
  label: string;
}

interface Progress {
  filled: SharedValue<number>;
  accessibility: ViewProps;
}

export function useProgress({value, label}: ProgressProps): Progress {
  const share = clamp(value, 0, 1);
  const filled = useSharedValue(0);

  useEffect(() => {
    filled.set(
      withTiming(share, {duration: 700, easing: Easing.out(Easing.cubic)}),
    );
  }, [filled, share]);

  return {
    filled,
    accessibility: {
      accessible: true,
      role: 'progressbar',
      'aria-label': label,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': Math.round(share * 100),
    },
  };
}
