import {
  metresBetween,
  phaseOf,
  type Cluster,
  type Coordinates,
  type ListedEvent,
} from '@turnout/contract';
import {i18n} from '../../../../translations';
import type {MapMarker} from '../../../device/map';
import {metresPerPoint} from '../geometry';
import {ClusterPin, EventPin, OwnPosition, VenuePin} from './pictures';
import type {Spot} from './spots';

/** Nearer than this, the own position's halo lies over a pin or its count. */
const PIN_REACH = 46;

const layers = {bottom: 0, venue: 1, finished: 2, event: 3, cluster: 4, top: 5};

function labelOf(
  [{name}, ...others]: Spot,
  events: ListedEvent[],
  isFinished: boolean,
): string {
  return i18n.t(isFinished ? 'map.pin.finished' : 'map.pin.label', {
    places:
      others.length > 0
        ? i18n.t('map.pin.places', {name, count: others.length})
        : name,
    activities: i18n.t('map.pin.activities', {
      count: events.length,
      title: events[0]?.title,
    }),
  });
}

/** Plain without events, and otherwise in the look of the first of them. */
export function spotMarker(
  spot: Spot,
  events: ListedEvent[],
  now: Date,
): MapMarker {
  const [{id, lat, lng}] = spot;
  const [next] = events;
  const isFinished = next !== undefined && phaseOf(next, now) === 'ended';
  const base = {
    id,
    position: {lat, lng},
    label: labelOf(spot, events, isFinished),
  };

  if (!next) {
    return {
      ...base,
      content: <VenuePin />,
      contentKey: 'plain',
      zIndex: layers.venue,
    };
  }
  const look = {category: next.category, count: events.length, isFinished};
  return {
    ...base,
    content: <EventPin {...look} />,
    contentKey: Object.values(look).join(),
    zIndex: isFinished ? layers.finished : layers.event,
  };
}

export function clusterMarker({lat, lng, count}: Cluster): MapMarker {
  return {
    id: `cluster ${lat} ${lng}`,
    position: {lat, lng},
    label: i18n.t('map.pin.cluster', {count}),
    content: <ClusterPin count={count} />,
    contentKey: String(count),
    zIndex: layers.cluster,
  };
}

/** On top, unless it touches a pin, which it would tint and whose taps it would take. */
export function ownMarker(
  {lat, lng}: Coordinates,
  pins: MapMarker[],
  zoom: number,
): MapMarker {
  const reach = PIN_REACH * metresPerPoint(lat, zoom);
  const touchesPin = pins.some(
    ({position}) => metresBetween(position, {lat, lng}) < reach,
  );
  return {
    id: 'own',
    position: {lat, lng},
    label: i18n.t('map.pin.you'),
    content: <OwnPosition />,
    contentKey: 'own',
    zIndex: touchesPin ? layers.bottom : layers.top,
  };
}
