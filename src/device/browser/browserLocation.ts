import type {LocationService} from '../location';
import {readFix} from '../position';

export const browserLocation: LocationService = {
  getFix: () =>
    readFix((...call) => navigator.geolocation.getCurrentPosition(...call)),

  async getPermission() {
    const {state} = await navigator.permissions.query({name: 'geolocation'});
    return state === 'prompt' ? 'undecided' : state;
  },
};
