import {metresBetween, type Bounds} from '@turnout/contract';
import {startTransition, useCallback, useEffect, useRef, useState} from 'react';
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

/** Two fixes of someone who stands still can lie this far apart. */
const DRIFT_M = 300;

function isElsewhere(a: Whereabouts, b: Whereabouts): boolean {
  return a.source !== b.source || metresBetween(a, b) > DRIFT_M;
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

  useEffect(() => {
    const last = followed.current;
    if (last && isElsewhere(last, origin)) {
      followed.current = origin;
      ref.current?.moveTo(cameraOn(origin));
    }
  }, [origin]);

  const moveTo = useCallback((camera: MapCamera) => {
    followed.current = null;
    ref.current?.moveTo(camera);
  }, []);

  return {
    ...viewport,
    mapProps: {
      ref,
      initialCamera,
      // The next pan goes before redrawing the pins and the list for this one.
      onSettle: (bounds, camera) =>
        startTransition(() => setViewport({...camera, bounds})),
    },
    moveTo,
    stopFollowing: () => {
      followed.current = null;
    },
  };
}
