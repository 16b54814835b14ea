import {useNavigation} from '@react-navigation/native';
import type {ListedEvent, MapContent} from '@turnout/contract';
import {useMemo} from 'react';
import type {MapCamera, MapMarker} from '../../../device/map';
import {useNow} from '../../../hooks/useNow';
import {useOpenEvent} from '../../event/useOpenEvent';
import {eventsAt} from '../agenda';
import {clusterMarker, spotMarker} from './markers';
import {cameraInto, isCluster, toSpots, type Spot} from './spots';

/** A server's cluster covers about a sixth of the view, so it fits after this. */
const CLUSTER_ZOOM_STEP = 2;

interface MarkerOptions {
  zoom: number;
  moveTo(camera: MapCamera): void;
  /** A pin that stands for several things was tapped. */
  onChoose(spot: Spot): void;
}

export function useMarkers(
  {venues, clusters}: MapContent,
  {zoom: exactZoom, moveTo, onChoose}: MarkerOptions,
): MapMarker[] {
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const now = useNow();
  // A phone's zoom drifts a little with every pan, which must not regroup pins.
  const zoom = Math.round(exactZoom * 4) / 4;

  return useMemo(() => {
    function open(spot: Spot, [event, another]: ListedEvent[]): void {
      if (another || spot.length > 1) {
        onChoose(spot);
      } else if (event) {
        openEvent(event);
      } else {
        navigation.navigate('Venue', {venueId: spot[0].id});
      }
    }

    function toMarker(spot: Spot): MapMarker {
      if (isCluster(spot, zoom)) {
        return {
          ...clusterMarker({...spot[0], count: spot.length}),
          onPress: () => moveTo(cameraInto(spot, zoom)),
        };
      }
      const events = eventsAt(spot, now);
      return {
        ...spotMarker(spot, events, now),
        onPress: () => open(spot, events),
      };
    }

    return [
      ...toSpots(venues, zoom, now).map(toMarker),
      ...clusters.map(cluster => {
        const marker = clusterMarker(cluster);
        const closer = {
          center: marker.position,
          zoom: zoom + CLUSTER_ZOOM_STEP,
        };
        return {...marker, onPress: () => moveTo(closer)};
      }),
    ];
  }, [venues, clusters, zoom, now, navigation, openEvent, moveTo, onChoose]);
}
