import {useEffect, useState} from 'react';
import type {MapService, MapView} from './map';

const RETRY_MS = 5_000;

interface LoadedMap {
  MapView: MapView | null;
  isLoading: boolean;
}

/** While the map cannot be fetched there is none, and it appears once it can. */
export function useMapView(map: MapService): LoadedMap {
  const [MapView, setMapView] = useState<MapView | null>();

  useEffect(() => {
    let isMounted = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function load(): void {
      map.load().then(
        view => setMapView(() => view),
        () => {
          if (isMounted) {
            setMapView(null);
            retryTimer = setTimeout(load, RETRY_MS);
          }
        },
      );
    }

    load();
    return () => {
      isMounted = false;
      clearTimeout(retryTimer);
    };
  }, [map]);

  return {MapView: MapView ?? null, isLoading: MapView === undefined};
}
