import type {Coordinates, Fix} from '@turnout/contract';
import type {LocationService} from '../src/device/location';
import {createStoredStore} from '../src/store/deviceStorage';
import {queryClient} from '../src/store/queryCache';
import {startingPosition} from './demo/chicago';

interface Standpoint {
  /** Null for wherever the device really is. */
  place: (Coordinates & {name: string}) | null;
  metresOff: number;
}

export const startingPlace = {...startingPosition, name: 'Oz Park'};

/** Too far to check in. */
export const outOfReachM = 500;

const metresPerDegree = 111_195;

export const useStandpoint = createStoredStore<Standpoint>('standpoint', {
  place: startingPlace,
  metresOff: 0,
});

export function stand(change: Partial<Standpoint>): void {
  useStandpoint.setState(change);
  void queryClient.invalidateQueries();
}

async function chosenFix(): Promise<Fix | null> {
  await useStandpoint.restored;
  const {place, metresOff} = useStandpoint.getState();
  if (!place) {
    return null;
  }
  const lat = place.lat - metresOff / metresPerDegree;
  return {lat, lng: place.lng, accuracy: 10, ageMs: 0, mocked: false};
}

export function movableLocation(real: LocationService): LocationService {
  return {
    ...real,
    getFix: async () => (await chosenFix()) ?? real.getFix(),
    getFixQuietly: async () => (await chosenFix()) ?? real.getFixQuietly(),
  };
}
