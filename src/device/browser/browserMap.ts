import type {MapService} from '../map';
import type {MapStyles} from './map/mapStyles';

export type LoadMapStyles = () => Promise<MapStyles | null>;

/** MapLibre throws where WebGL is switched off. */
function canDraw(): boolean {
  return document.createElement('canvas').getContext('webgl') !== null;
}

export function createBrowserMap(loadStyles: LoadMapStyles): MapService {
  return {
    async load() {
      const styles = await loadStyles();
      if (!styles || !canDraw()) {
        return null;
      }
      const {createMapLibreView} = await import('./map/MapLibreView');
      return createMapLibreView(styles);
    },
  };
}
