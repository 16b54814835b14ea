import type {Coordinates} from '@turnout/contract';
import type {Map as MapLibre, Point} from 'maplibre-gl';
import type {Unsubscribe} from '../../subscription';

export interface PinLayer {
  element: HTMLElement;
  /** Holds one of the element's children over a position. */
  hold(pin: HTMLElement, position: Coordinates): Unsubscribe;
}

function shift(element: HTMLElement, {x, y}: Point): void {
  element.style.translate = `${Math.round(x)}px ${Math.round(y)}px`;
}

/** A pin that the map is dragged by is still under the pointer at the end. */
function ignoreClickAfterDrag(map: MapLibre, element: HTMLElement): void {
  let wasDragged = false;
  map.on('dragstart', () => (wasDragged = true));
  element.addEventListener('pointerdown', () => (wasDragged = false));
  element.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (wasDragged && isFromPointer) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
}

/**
 * One sheet for all the pins, so that panning moves a single element where
 * MapLibre's own markers would move hundreds. Only zooming places each again.
 */
export function createPinLayer(map: MapLibre): PinLayer {
  const element = document.createElement('div');
  const pins = new Map<HTMLElement, Coordinates>();
  let origin = map.getCenter();
  let zoom = map.getZoom();

  function place(position: Coordinates, pin: HTMLElement): void {
    shift(pin, map.project(position).sub(map.project(origin)));
  }

  function pan(): void {
    shift(element, map.project(origin));
  }

  function placeAll(): void {
    origin = map.getCenter();
    zoom = map.getZoom();
    pins.forEach(place);
    pan();
  }

  element.className = 'absolute left-0 top-0 will-change-transform';
  map.getCanvasContainer().append(element);
  map.on('move', () => (map.getZoom() === zoom ? pan() : placeAll()));
  map.on('moveend', placeAll);
  ignoreClickAfterDrag(map, element);
  pan();

  return {
    element,
    hold(pin, position) {
      pins.set(pin, position);
      place(position, pin);
      return () => {
        pins.delete(pin);
      };
    },
  };
}
