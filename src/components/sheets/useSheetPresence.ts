import {createContext, use, useEffect, useEffectEvent, useId} from 'react';
import {Keyboard} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {create} from 'zustand';

export const SHEET_EXIT_MS = 200;

/** The id of the sheet that a part is rendered in. */
export const ParentSheetContext = createContext<string | undefined>(undefined);

/** The ids of the sheets on screen, lowest first. */
const usePile = create<string[]>(() => []);

// iOS drops a modal that opens beside another, even one that is closing. So a
// sheet waits until nothing lies over the sheet or screen that holds it.
function enterPile(id: string, parentId: string | undefined): void {
  const pile = usePile.getState();
  if (pile.at(-1) === parentId) {
    Keyboard.dismiss();
    usePile.setState([...pile, id], true);
  }
}

function leavePile(id: string): void {
  usePile.setState(pile => pile.filter(other => other !== id), true);
}

export function useIsAnySheetPresent(): boolean {
  return usePile(pile => pile.length > 0);
}

interface SheetPresence {
  id: string;
  /** From its turn to open until it has slid away. */
  isPresent: boolean;
  /** Another sheet has opened over it. */
  isCovered: boolean;
}

export function useSheetPresence(
  open: boolean,
  onClosed?: () => void,
): SheetPresence {
  const id = useId();
  const parentId = use(ParentSheetContext);
  const hasTurn = usePile(pile => open && pile.at(-1) === parentId);
  const isPresent = usePile(pile => pile.includes(id));
  const isCovered = usePile(pile => pile.slice(0, -1).includes(id));
  const exitMs = useReducedMotion() ? 0 : SHEET_EXIT_MS;
  const reportClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (hasTurn) {
      enterPile(id, parentId);
    }
  }, [hasTurn, id, parentId]);

  useEffect(() => {
    if (open || !isPresent) {
      return undefined;
    }
    const exit = setTimeout(() => leavePile(id), exitMs);
    return () => clearTimeout(exit);
  }, [open, isPresent, id, exitMs]);

  useEffect(() => {
    if (!isPresent) {
      return undefined;
    }
    return () => {
      leavePile(id);
      reportClosed();
    };
  }, [isPresent, id]);

  return {id, isPresent, isCovered};
}
