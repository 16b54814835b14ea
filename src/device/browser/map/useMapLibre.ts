import {AttributionControl, Map as MapLibre} from 'maplibre-gl';
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type {MapViewProps} from '../../map';
import {onGlobe} from '../../mapBounds';
import type {MapStyles} from './mapStyles';
import {createPinLayer, type PinLayer} from './pinLayer';

interface MountedMap {
  map?: MapLibre;
  pinLayer?: PinLayer;
}

/** Puts a map into the container, and keeps its style and padding current. */
export function useMapLibre(
  container: RefObject<HTMLElement | null>,
  style: MapStyles['light'],
  {label, initialCamera, padding: {top, bottom}, onSettle}: MapViewProps,
): MountedMap {
  const [{map, pinLayer}, setMounted] = useState<MountedMap>({});
  const shownStyle = useRef(style);

  const settle = useEffectEvent((settled: MapLibre) => {
    const {clientWidth, clientHeight} = settled.getContainer();
    // The map has no size while another screen hides it.
    if (clientHeight > top + bottom) {
      const {lat: north, lng: west} = settled.unproject([0, top]);
      const {lat: south, lng: east} = settled.unproject([
        clientWidth,
        clientHeight - bottom,
      ]);
      const {lat, lng} = settled.getCenter();
      onSettle(onGlobe({south, west, north, east}), {
        center: {lat, lng},
        zoom: settled.getZoom(),
      });
    }
  });

  const create = useEffectEvent((element: HTMLElement) => {
    const created = new MapLibre({
      ...initialCamera,
      container: element,
      style,
      locale: {'Map.Title': label},
      maxZoom: 18,
      maxPitch: 0,
      dragRotate: false,
      renderWorldCopies: false,
      attributionControl: false,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.addControl(new AttributionControl({compact: false}), 'bottom-left');
    created.on('moveend', () => settle(created));
    return created;
  });

  useEffect(() => {
    const created = container.current && create(container.current);
    setMounted(
      created ? {map: created, pinLayer: createPinLayer(created)} : {},
    );
    return () => created?.remove();
  }, [container]);

  useEffect(() => {
    if (map && style !== shownStyle.current) {
      shownStyle.current = style;
      map.setStyle(style);
    }
  }, [map, style]);

  // Padding counts as a move, so this also reports the first bounds.
  useEffect(() => {
    const pad = (): unknown =>
      map?.setPadding({top, bottom, left: 0, right: 0});
    if (!map?.isMoving()) {
      pad();
      return;
    }
    // It would cut a move short.
    map.once('moveend', pad);
    return () => {
      map.off('moveend', pad);
    };
  }, [map, top, bottom]);

  return {map, pinLayer};
}
