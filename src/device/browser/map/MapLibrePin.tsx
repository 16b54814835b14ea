import {type Map as MapLibre, Marker} from 'maplibre-gl';
import {createContext, type ReactNode, use, useEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import {Pressable, View} from 'react-native';
import type {PinProps} from '../../markers';

export const MapContext = createContext<MapLibre | null>(null);

export function MapLibrePin({marker, onPress}: PinProps): ReactNode {
  const map = use(MapContext);
  const [element] = useState(() => document.createElement('div'));
  const {lat, lng} = marker.position;
  const isPressable = marker.onPress !== undefined;

  useEffect(() => {
    if (!map) {
      return;
    }
    const pin = new Marker({element}).setLngLat({lat, lng}).addTo(map);
    // MapLibre makes every marker a button, and ours hold their own.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    element.style.zIndex = String(marker.zIndex ?? 0);
    element.style.pointerEvents = isPressable ? 'auto' : 'none';
    return () => {
      pin.remove();
    };
  }, [map, element, lat, lng, marker.zIndex, isPressable]);

  return createPortal(
    isPressable ? (
      <Pressable
        role="button"
        aria-label={marker.label}
        className="rounded-full active:opacity-70"
        onPress={() => onPress(marker.id)}>
        {marker.content}
      </Pressable>
    ) : (
      <View role="img" aria-label={marker.label}>
        {marker.content}
      </View>
    ),
    element,
  );
}
