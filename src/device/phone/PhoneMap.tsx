import {type ReactNode, useImperativeHandle, useRef} from 'react';
import {AccessibilityInfo, StyleSheet, useWindowDimensions} from 'react-native';
import NativeMap, {type Region} from 'react-native-maps';
import {useThemeName} from '../../theme/useColors';
import type {MapCamera, MapViewProps} from '../map';
import {createMarkerList} from '../markers';
import {PhonePin} from './PhonePin';
import {toBounds, toCamera, toRegion} from './region';

const MOVE_MS = 400;

/** Google's own places would compete with our pins. */
const WITHOUT_PLACES = [
  {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
];

const Markers = createMarkerList(PhonePin);

export function PhoneMap({
  ref,
  label,
  initialCamera,
  padding,
  markers,
  onSettle,
}: MapViewProps): ReactNode {
  const map = useRef<NativeMap>(null);
  const {width} = useWindowDimensions();
  const scheme = useThemeName();
  const lastRegion = useRef(toRegion(initialCamera, width));
  const isReady = useRef(false);
  /** The native map drops a move that comes before it has first settled. */
  const earlyMove = useRef<MapCamera>(null);

  async function moveTo(camera: MapCamera): Promise<void> {
    earlyMove.current = isReady.current ? null : camera;
    if (isReady.current) {
      const isStill = await AccessibilityInfo.isReduceMotionEnabled();
      const region = toRegion(camera, width);
      map.current?.animateToRegion(region, isStill ? 0 : MOVE_MS);
    }
  }

  function settle(region: Region): void {
    isReady.current = true;
    lastRegion.current = region;
    onSettle(toBounds(region), toCamera(region, width));
    if (earlyMove.current) {
      void moveTo(earlyMove.current);
    }
  }

  useImperativeHandle(ref, () => ({moveTo}));

  return (
    <NativeMap
      // Android reads the colour scheme only as the map is created.
      key={scheme}
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      initialRegion={lastRegion.current}
      mapPadding={{...padding, left: 0, right: 0}}
      userInterfaceStyle={scheme}
      customMapStyle={WITHOUT_PLACES}
      showsPointsOfInterests={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onRegionChangeComplete={settle}>
      <Markers markers={markers} />
    </NativeMap>
  );
}
