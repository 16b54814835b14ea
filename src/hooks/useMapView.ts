import {useQuery} from '@tanstack/react-query';
import type {MapService, MapView} from '../device/map';

const RETRY_MS = 5_000;

interface LoadedMap {
  MapView: MapView | null;
  isLoading: boolean;
}

/** While the map cannot be fetched there is none, and it appears once it can. */
export function useMapView(map: MapService): LoadedMap {
  const {data, isPending, failureCount} = useQuery({
    queryKey: ['mapView'],
    queryFn: () => map.load(),
    retry: true,
    retryDelay: RETRY_MS,
    staleTime: 'static',
    meta: {fleeting: true},
  });
  return {MapView: data ?? null, isLoading: isPending && failureCount === 0};
}
