export interface Clock {
  now(): Date;
}

export interface ServerClock extends Clock {
  /** Takes the Date header of a response. */
  setBy(httpDate: string): void;
}

// The header has whole seconds and takes a while to arrive.
const TOLERANCE_MS = 5000;

/** Follows the server, whose clock the rules read, when the device's is wrong. */
export function createServerClock(): ServerClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setBy(httpDate) {
      const measured = Date.parse(httpDate) - Date.now();
      if (Math.abs(measured - offsetMs) > TOLERANCE_MS) {
        offsetMs = measured;
      }
    },
  };
}
