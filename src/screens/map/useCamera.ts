import type {Bounds} from '@turnout/contract';
import {useCallback, useEffect, useRef, useState} from 'react';
import type {MapCamera, MapHandle, MapViewProps} from '../../device/map';
import type {Whereabouts} from '../../hooks/position';

const ZOOMS: Record<Whereabouts['source'], number> = {
  device: 13,
  home: 12.5,
  country: 2.25,
};

export function cameraOn({lat, lng, source}: Whereabouts): MapCamera {
  return {center: {lat, lng}, zoom: ZOOMS[source]};
}

interface Viewport extends MapCamera {
  /** Null until the map has first come to rest. */
  bounds: Bounds | null;
}

interface Camera extends Viewport {
  mapProps: Pick<MapViewProps, 'ref' | 'initialCamera' | 'onSettle'>;
  moveTo(camera: MapCamera): void;
  /** The user has taken hold of the map, so it no longer moves by itself. */
  stopFollowing(): void;
}

/** Starts at the origin, and follows when a better one becomes known. */
export function useCamera(origin: Whereabouts): Camera {
  const ref = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => cameraOn(origin));
  const [viewport, setViewport] = useState<Viewport>({
    ...initialCamera,
    bounds: null,
  });
  const followed = useRef<Whereabouts | null>(origin);

  const moveTo = useCallback(
    (camera: MapCamera) => ref.current?.moveTo(camera),
    [],
  );

  useEffect(() => {
    if (followed.current && followed.current !== origin) {
      followed.current = origin;
      moveTo(cameraOn(origin));
    }
  }, [origin, moveTo]);

  return {
    ...viewport,
    mapProps: {
      ref,
      initialCamera,
      onSettle: (bounds, camera) => setViewport({...camera, bounds}),
    },
    moveTo,
    stopFollowing: () => {
      followed.current = null;
    },
  };
}
