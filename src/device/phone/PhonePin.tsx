import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Marker} from 'react-native-maps';
import type {PinProps} from '../markers';

const MIDDLE = {x: 0.5, y: 0.5};

export function PhonePin({marker, onPress}: PinProps): ReactNode {
  const press = (): void => onPress(marker.id);
  return (
    <Marker
      // Android shows a snapshot of the content, which a new key takes afresh.
      key={marker.contentKey}
      identifier={marker.id}
      coordinate={{
        latitude: marker.position.lat,
        longitude: marker.position.lng,
      }}
      anchor={MIDDLE}
      zIndex={marker.zIndex}
      onPress={press}>
      <View
        accessible
        collapsable={false}
        role={marker.onPress ? 'button' : 'img'}
        aria-label={marker.label}
        onAccessibilityTap={press}>
        {marker.content}
      </View>
    </Marker>
  );
}
