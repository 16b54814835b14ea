import {useEffect, useEffectEvent, useLayoutEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {create} from 'zustand';

export const SHEET_EXIT_MS = 200;

// iOS drops a modal that opens while another is closing, so a sheet waits its turn.
const useLeavingCount = create<number>(() => 0);
const usePresentCount = create<number>(() => 0);

/** For a sheet that opens unasked, and so must not interrupt another. */
export function useIsAnySheetPresent(): boolean {
  return usePresentCount(count => count > 0);
}

/** Whether a sheet is on screen, which lasts until it has slid away. */
export function useSheetPresence(
  open: boolean,
  onClosed?: () => void,
): boolean {
  const [isPresent, setPresent] = useState(false);
  const leavingCount = useLeavingCount();
  const exitMs = useReducedMotion() ? 0 : SHEET_EXIT_MS;
  const isLeaving = isPresent && !open;
  const reportClosed = useEffectEvent(() => onClosed?.());

  useLayoutEffect(() => {
    if (!isLeaving) {
      return undefined;
    }
    useLeavingCount.setState(count => count + 1);
    const exit = setTimeout(() => setPresent(false), exitMs);
    return () => {
      clearTimeout(exit);
      useLeavingCount.setState(count => count - 1);
    };
  }, [isLeaving, exitMs]);

  useEffect(() => {
    // Read afresh: another sheet may have begun to leave in this very commit.
    if (open && useLeavingCount.getState() === 0) {
      setPresent(true);
    }
  }, [open, leavingCount]);

  useEffect(() => {
    if (!isPresent) {
      return undefined;
    }
    usePresentCount.setState(count => count + 1);
    return () => {
      usePresentCount.setState(count => count - 1);
      reportClosed();
    };
  }, [isPresent]);

  return isPresent;
}
