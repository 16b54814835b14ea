import {
  clusterGrid,
  type Bounds,
  type Coordinates,
  type MapContent,
} from '@turnout/contract';
import {useMemo} from 'react';
import {onGlobe} from '../../device/mapBounds';
import type {Read} from '../../hooks/api/useRead';
import {useMapContent} from '../../hooks/map';
import {useNow} from '../../hooks/useNow';
import {applyFilters, rangeToLoad, type Filters} from './filters/filters';

/** The part of the world that is being looked at. */
export interface Area {
  bounds: Bounds;
  contains(place: Coordinates): boolean;
}

export interface Nearby {
  read: Read<'getMap'>;
  /** All that was loaded, which reaches a little past the area's edges. */
  loaded: MapContent;
  inArea: MapContent;
}

export function useNearby(area: Area | null, filters: Filters): Nearby {
  const now = useNow();
  const {from, to} = useMemo(() => rangeToLoad(filters, now), [filters, now]);
  const {read, lastSeen} = useMapContent(
    area && {
      // Snapped outwards, so that a small pan needs no new request.
      ...onGlobe(clusterGrid(area.bounds).bounds),
      from: from.toISOString(),
      to: to.toISOString(),
      categories: filters.categories,
    },
  );
  const content = read.data ?? lastSeen;
  const isLastResort = !read.data && read.isError;

  const loaded = useMemo(
    () => ({
      venues: applyFilters(content?.venues ?? [], filters, now),
      clusters: content?.clusters ?? [],
    }),
    [content, filters, now],
  );
  const inArea = useMemo(() => {
    const isInArea = (place: Coordinates): boolean =>
      area?.contains(place) ?? false;
    const venues = loaded.venues.filter(isInArea);
    // What was seen last may lie elsewhere, and is still better than nothing.
    return isLastResort && venues.length === 0
      ? loaded
      : {venues, clusters: loaded.clusters.filter(isInArea)};
  }, [loaded, area, isLastResort]);

  return {read, loaded, inArea};
}
