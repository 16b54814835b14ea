import type {Fix} from '@turnout/contract';
import {LocationError, type LocationFailure} from './location';

interface Position {
  coords: {latitude: number; longitude: number; accuracy: number};
  timestamp: number;
  /** Only Android tells. */
  mocked?: boolean;
}

/** The W3C call, which the phone's geolocation library follows too. */
type GetCurrentPosition = (
  onPosition: (position: Position) => void,
  onError: (error: {code: number}) => void,
  options: typeof FRESH_AND_ACCURATE,
) => void;

// The defaults accept a cached position of any age, and wait for ever.
const FRESH_AND_ACCURATE = {
  enableHighAccuracy: true,
  maximumAge: 0,
  timeout: 15_000,
};

const FAILURES: Record<number, LocationFailure> = {1: 'denied', 3: 'timeout'};

export function readFix(getCurrentPosition: GetCurrentPosition): Promise<Fix> {
  return new Promise((resolve, reject) => {
    getCurrentPosition(
      position => resolve(toFix(position)),
      ({code}) => reject(new LocationError(FAILURES[code] ?? 'unavailable')),
      FRESH_AND_ACCURATE,
    );
  });
}

function toFix({coords, timestamp, mocked = false}: Position): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: coords.accuracy,
    ageMs: Math.max(0, Math.round(Date.now() - timestamp)),
    mocked,
  };
}
