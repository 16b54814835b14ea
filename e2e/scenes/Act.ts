import type {Step} from './Stage';

/** Scenes that follow one another on one page. */
export interface Act {
  /** For `test.use`. */
  options?: object;
  /** Console errors that the scenes bring about on purpose. */
  allowedErrors?: RegExp;
  /** Each scene's steps lead on from the scene before it. */
  scenes: Record<string, Step[]>;
}
