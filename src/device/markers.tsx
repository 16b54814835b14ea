import {
  type ComponentType,
  memo,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useRef,
} from 'react';
import type {MapMarker} from './map';

export interface PinProps {
  marker: MapMarker;
  onPress(id: string): void;
}

function looksTheSame({marker: a}: PinProps, {marker: b}: PinProps): boolean {
  return (
    a.contentKey === b.contentKey &&
    a.label === b.label &&
    a.zIndex === b.zIndex &&
    a.position.lat === b.position.lat &&
    a.position.lng === b.position.lng &&
    !a.onPress === !b.onPress
  );
}

/**
 * Makes the list of a map's markers. It draws again only those that look
 * different, yet a press always reaches the marker's latest handler.
 */
export function createMarkerList(
  Pin: ComponentType<PinProps>,
): ComponentType<{markers: readonly MapMarker[]}> {
  const SteadyPin = memo(Pin, looksTheSame);

  return function MarkerList({markers}): ReactNode {
    const latest = useRef(markers);
    useLayoutEffect(() => {
      latest.current = markers;
    });
    const press = useCallback(
      (id: string) => latest.current.find(each => each.id === id)?.onPress?.(),
      [],
    );

    return markers.map(marker => (
      <SteadyPin key={marker.id} marker={marker} onPress={press} />
    ));
  };
}
