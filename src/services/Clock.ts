import type {StoreApi} from 'zustand';

export interface Clock {
  now(): Date;
}

interface ServerClock extends Clock {
  /** Takes the Date header of a response. */
  setBy(httpDate: string): void;
}

export interface ClockOffset {
  /** How far the server's clock is ahead of the device's. */
  offsetMs: number;
}

// The header has whole seconds and takes a while to arrive.
const TOLERANCE_MS = 5000;

/** Follows the server, whose clock the rules read, when the device's is wrong. */
export function createServerClock(store: StoreApi<ClockOffset>): ServerClock {
  return {
    now: () => new Date(Date.now() + store.getState().offsetMs),
    setBy(httpDate) {
      const measured = Date.parse(httpDate) - Date.now();
      if (Math.abs(measured - store.getState().offsetMs) > TOLERANCE_MS) {
        store.setState({offsetMs: measured});
      }
    },
  };
}
