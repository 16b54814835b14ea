import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import type {Input, MapContent} from '@turnout/contract';
import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect} from 'react';
import {queryClient} from '../store/queryCache';
import {useLiveUpdates} from './api/useLiveUpdates';
import {inPassing, readQuery, type Read} from './api/useRead';
import {useServices} from './useServices';

const LAST_SEEN_KEY = ['lastSeenMap'];

interface MapReading {
  /** Holds the previous view's answer while the next one loads. */
  read: Read<'getMap'>;
  /** The last answer that had venues in it. It alone outlives a restart. */
  lastSeen: MapContent | undefined;
}

/** The query is null until the map has said what it shows. */
export function useMapContent(
  query: Input<'getMap'>['query'] | null,
): MapReading {
  const {api} = useServices();
  const read = useQuery<MapContent>({
    ...(query
      ? readQuery(api, 'getMap', {query})
      : {queryKey: ['getMap'], queryFn: skipToken}),
    ...inPassing,
    ...useLiveUpdates(millisecondsInMinute),
    placeholderData: keepPreviousData,
  });
  const lastSeen = useQuery<MapContent>({
    queryKey: LAST_SEEN_KEY,
    queryFn: skipToken,
  }).data;

  useEffect(() => {
    if (read.data?.venues.length) {
      queryClient.setQueryData(LAST_SEEN_KEY, read.data);
    }
  }, [read.data, read.dataUpdatedAt]);

  return {read, lastSeen};
}
