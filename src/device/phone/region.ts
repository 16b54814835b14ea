import type {Bounds} from '@turnout/contract';
import type {Region} from 'react-native-maps';
import type {MapCamera} from '../map';
import {onGlobe} from '../mapBounds';

// Apple's map has no zoom level, so both platforms are steered by regions.
const DEGREES_PER_POINT_AT_ZOOM_0 = 360 / 512;

export function toRegion({center, zoom}: MapCamera, width: number): Region {
  const longitudeDelta = (DEGREES_PER_POINT_AT_ZOOM_0 * width) / 2 ** zoom;
  return {
    latitude: center.lat,
    longitude: center.lng,
    longitudeDelta,
    // A thin strip, so that the width alone decides the zoom.
    latitudeDelta: longitudeDelta / 10,
  };
}

export function toCamera(region: Region, width: number): MapCamera {
  return {
    center: {lat: region.latitude, lng: region.longitude},
    zoom: Math.log2((DEGREES_PER_POINT_AT_ZOOM_0 * width) / spanOf(region)),
  };
}

export function toBounds(region: Region): Bounds {
  return onGlobe({
    south: region.latitude - region.latitudeDelta / 2,
    west: region.longitude - spanOf(region) / 2,
    north: region.latitude + region.latitudeDelta / 2,
    east: region.longitude + spanOf(region) / 2,
  });
}

/** Android subtracts west from east, which is negative across the date line. */
function spanOf({longitudeDelta}: Region): number {
  return longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
}
