import type {Fix} from '@turnout/contract';

export type LocationFailure = 'denied' | 'unavailable' | 'timeout';

export class LocationError extends Error {
  readonly reason: LocationFailure;

  constructor(reason: LocationFailure) {
    super(`No position: ${reason}`);
    this.name = 'LocationError';
    this.reason = reason;
  }
}

export interface LocationService {
  /**
   * A fresh, high-accuracy position, asking for permission if need be.
   * Rejects with a LocationError.
   */
  getFix(): Promise<Fix>;
  /** The same with no dialog of any kind, and null without permission. */
  getFixQuietly(): Promise<Fix | null>;
  /** Absent where an app cannot open the system's settings. */
  openSettings?: () => Promise<void>;
}
