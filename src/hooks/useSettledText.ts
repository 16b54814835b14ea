import {useDebounce} from 'use-debounce';

const TYPING_PAUSE_MS = 250;

/** The text as it stood at the last pause in typing, for looking it up. */
export function useSettledText(typed: string): string {
  const [settled] = useDebounce(typed, TYPING_PAUSE_MS);
  return settled;
}
