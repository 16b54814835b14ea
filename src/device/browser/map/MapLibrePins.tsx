import {createContext, type ReactNode, use} from 'react';
import {createPortal} from 'react-dom';
import {View} from 'react-native';
import {Tappable} from '../../../components/buttons/Tappable';
import type {MapMarker} from '../../map';
import {createMarkerList, type PinProps} from '../../markers';
import type {PinLayer} from './pinLayer';

const LayerContext = createContext<PinLayer | null>(null);

function Pin({marker, onPress}: PinProps): ReactNode {
  const layer = use(LayerContext);

  return (
    <div
      ref={pin => (pin ? layer?.hold(pin, marker.position) : undefined)}
      className="absolute w-max -translate-x-1/2 -translate-y-1/2"
      style={{
        zIndex: marker.zIndex,
        pointerEvents: marker.onPress ? undefined : 'none',
      }}>
      {marker.onPress ? (
        <Tappable
          aria-label={marker.label}
          className="rounded-full"
          onPress={() => onPress(marker.id)}>
          {marker.content}
        </Tappable>
      ) : (
        <View role="img" aria-label={marker.label}>
          {marker.content}
        </View>
      )}
    </div>
  );
}

const Pins = createMarkerList(Pin);

interface MapLibrePinsProps {
  layer: PinLayer;
  markers: readonly MapMarker[];
}

export function MapLibrePins({layer, markers}: MapLibrePinsProps): ReactNode {
  return createPortal(
    <LayerContext value={layer}>
      <Pins markers={markers} />
    </LayerContext>,
    layer.element,
  );
}
