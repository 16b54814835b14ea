import type {LocationService} from '../location';
import {readFix} from '../position';

export const browserLocation: LocationService = {
  async getFix() {
    const fix = await readFix((...call) =>
      navigator.geolocation.getCurrentPosition(...call),
    );
    // The browser vouches that the position is current, but dates it from when
    // it last changed, so standing still would make it look stale.
    return {...fix, ageMs: 0};
  },

  async getPermission() {
    const {state} = await navigator.permissions.query({name: 'geolocation'});
    return state === 'prompt' ? 'undecided' : state;
  },
};
