import type {Bounds, Coordinates} from '@turnout/contract';
import type {ComponentType, ReactNode, Ref} from 'react';

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** What a screen reader says. */
  label: string;
  /**
   * Drawn centred on the position. It holds no control of its own, and keeps
   * badges and shadows inside its box, since Android clips to it.
   */
  content: ReactNode;
  /**
   * Changes whenever `content` would look different. A marker is drawn again
   * only then, which keeps hundreds of them smooth.
   */
  contentKey: string;
  /** Higher is drawn on top. */
  zIndex?: number;
  /** Without it the marker is a picture, like the user's own position. */
  onPress?: () => void;
}

export interface MapCamera {
  center: Coordinates;
  /** The world is 512 × 2^zoom points wide: 13 shows a neighbourhood. */
  zoom: number;
}

/** The edges of the map that other things cover, in points. */
interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapHandle {
  moveTo(camera: MapCamera): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  /** What a screen reader calls the map. */
  label: string;
  initialCamera: MapCamera;
  /** The centre, the bounds and the map's credit all keep inside it. */
  padding: MapPadding;
  /** How far up a browser's map shows its credit, if not just above the padding. */
  creditLift?: number;
  markers: readonly MapMarker[];
  /** Called once the map is ready, and again whenever it comes to rest. */
  onSettle(bounds: Bounds, camera: MapCamera): void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;

export interface MapService {
  /**
   * Null where there is no map to draw, so the list stands alone. Rejects when
   * the map's code or style cannot be fetched; it can then be called again.
   */
  load(): Promise<MapView | null>;
}
