import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';
import {
  type ReactNode,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {useThemeName} from '../../../theme/useColors';
import type {MapCamera, MapView, MapViewProps} from '../../map';
import {MapLibrePins} from './MapLibrePins';
import type {MapStyles} from './mapStyles';
import {useMapLibre} from './useMapLibre';

export function createMapLibreView(styles: MapStyles): MapView {
  return function MapLibreView(props: MapViewProps): ReactNode {
    const {ref, markers, padding, creditLift = padding.bottom} = props;
    const container = useRef<HTMLDivElement>(null);
    const style = styles[useThemeName()];
    const {map, pinLayer} = useMapLibre(container, style, props);
    // State, so that a move asked for before the map exists is not lost.
    const [destination, setDestination] = useState<MapCamera>();

    useImperativeHandle(ref, () => ({
      moveTo: camera => setDestination({...camera}),
    }));

    useEffect(() => {
      if (destination) {
        map?.easeTo(destination);
      }
    }, [map, destination]);

    useEffect(() => {
      container.current?.style.setProperty('--covered', `${creditLift}px`);
    }, [creditLift]);

    return (
      <>
        <div ref={container} data-map />
        {pinLayer && <MapLibrePins layer={pinLayer} markers={markers} />}
      </>
    );
  };
}
