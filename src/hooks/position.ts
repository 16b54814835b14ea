import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Coordinates, Fix} from '@turnout/contract';
import type {LocationError, LocationService} from '../device/location';
import {queryClient} from '../store/queryCache';
import {useAppConfig} from './useAppConfig';
import {useMe} from './useMe';
import {useServices} from './useServices';

const POSITION_KEY = ['position'];
queryClient.setQueryDefaults(POSITION_KEY, {meta: {fleeting: true}});

/** Where the device is, or null without permission. It never prompts. */
export function usePosition(): UseQueryResult<Fix | null, LocationError> {
  const {location} = useServices().device;
  return useQuery<Fix | null, LocationError>({
    queryKey: POSITION_KEY,
    queryFn: () => location.getFixQuietly(),
  });
}

/** A fresh position, prompting if need be, which `usePosition` then gives too. */
export async function locate(location: LocationService): Promise<Fix> {
  const fix = await location.getFix();
  queryClient.setQueryData(POSITION_KEY, fix);
  return fix;
}

export function useLocate(): UseMutationResult<Fix, LocationError, void> {
  const {location} = useServices().device;
  return useMutation<Fix, LocationError>({mutationFn: () => locate(location)});
}

export interface Whereabouts extends Coordinates {
  source: 'device' | 'home' | 'country';
}

/** What "near you" means: the device, else home, else the country's default. */
export function useWhereabouts(): Whereabouts | null {
  const fix = usePosition().data;
  const {homeLat, homeLng} = useMe();
  const config = useAppConfig().data;
  if (fix) {
    return {lat: fix.lat, lng: fix.lng, source: 'device'};
  }
  if (homeLat !== null && homeLng !== null) {
    return {lat: homeLat, lng: homeLng, source: 'home'};
  }
  return config ? {...config.defaultCentre, source: 'country'} : null;
}
