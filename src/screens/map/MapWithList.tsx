import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Action} from '../../components/buttons/Action';
import type {MapView as DeviceMap} from '../../device/map';
import type {Whereabouts} from '../../hooks/position';
import {LocateButton} from '../shared/LocateButton';
import {FILTER_BAR_HEIGHT, FilterBar} from './filters/FilterBar';
import type {FilterControls} from './filters/useFilters';
import {extendSouth, isWithin} from './geometry';
import {ListSheet, stops, useSheetHeights} from './list/ListSheet';
import {useListProps} from './list/useListProps';
import {ownMarker} from './pins/markers';
import {SpotChooser} from './pins/SpotChooser';
import type {Spot} from './pins/spots';
import {useMarkers} from './pins/useMarkers';
import {cameraOn, useCamera} from './useCamera';
import {useNearby, type Area} from './useNearby';

/** The map reaches up behind the header's rounded corners. */
const BEHIND_HEADER = 28;
const ZOOM_STEP = 2;

interface MapWithListProps {
  MapView: DeviceMap;
  origin: Whereabouts;
  filters: FilterControls;
}

export function MapWithList({
  MapView,
  origin,
  filters,
}: MapWithListProps): ReactElement {
  const {t} = useTranslation();
  const {center, zoom, bounds, mapProps, moveTo, stopFollowing} =
    useCamera(origin);
  const {lowered, resting} = useSheetHeights();
  const [stop, setStop] = useState(stops.resting);
  const [spot, setSpot] = useState<Spot | null>(null);

  const uncovered = stop === stops.lowered ? resting - lowered : 0;
  const area = useMemo((): Area | null => {
    const view = bounds && extendSouth(bounds, uncovered, zoom);
    return view && {bounds: view, contains: place => isWithin(view, place)};
  }, [bounds, uncovered, zoom]);

  const zoomBy = (step: number, label: string): Action => ({
    label,
    onPress: () => moveTo({center, zoom: Math.max(0, zoom + step)}),
  });
  const nearby = useNearby(area, filters);
  const pins = useMarkers(nearby.loaded, {zoom, moveTo, onChoose: setSpot});
  const list = useListProps(nearby, origin, {
    wider: zoomBy(-ZOOM_STEP, t('map.list.zoomOut')),
    closer: zoomBy(ZOOM_STEP, t('map.list.zoomIn')),
  });

  return (
    <View className="flex-1">
      <View
        className="absolute inset-x-0 bottom-0"
        style={{top: -BEHIND_HEADER}}
        onStartShouldSetResponderCapture={() => {
          stopFollowing();
          return false;
        }}>
        <MapView
          {...mapProps}
          label={t('map.label')}
          padding={{top: BEHIND_HEADER + FILTER_BAR_HEIGHT, bottom: resting}}
          creditLift={resting - uncovered}
          markers={
            origin.source === 'device'
              ? [...pins, ownMarker(origin, pins, zoom)]
              : pins
          }
        />
      </View>
      <FilterBar filters={filters} />
      <ListSheet
        list={list}
        stop={stop}
        onStop={setStop}
        rider={
          <LocateButton
            source={origin.source}
            onLocated={fix => moveTo(cameraOn({...fix, source: 'device'}))}
          />
        }
      />
      <SpotChooser spot={spot} onClose={() => setSpot(null)} />
    </View>
  );
}
