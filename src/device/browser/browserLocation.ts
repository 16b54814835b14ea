import type {Fix} from '@turnout/contract';
import type {LocationService} from '../location';
import {readFix} from '../position';

async function getFix(): Promise<Fix> {
  const fix = await readFix((...call) =>
    navigator.geolocation.getCurrentPosition(...call),
  );
  // The browser vouches that the position is current, but dates it from when
  // it last changed, so standing still would make it look stale.
  return {...fix, ageMs: 0};
}

export const browserLocation: LocationService = {
  getFix,

  async getFixQuietly() {
    const {state} = await navigator.permissions.query({name: 'geolocation'});
    return state === 'granted' ? getFix() : null;
  },
};
