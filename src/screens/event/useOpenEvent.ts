import {useNavigation} from '@react-navigation/native';
import type {ListedEvent} from '@turnout/contract';
import {useCallback} from 'react';
import {setEventPreview} from '../../hooks/event/detail';

/** Opens an event, which paints at once from what its list already knew. */
export function useOpenEvent(): (event: ListedEvent) => void {
  const navigation = useNavigation();
  return useCallback(
    event => {
      setEventPreview(event);
      navigation.navigate('Event', {eventId: event.id});
    },
    [navigation],
  );
}
