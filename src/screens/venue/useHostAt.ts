import {useNavigation} from '@react-navigation/native';
import type {FreeSlot} from './layout/freeSlots';

/** Opens the form for a new event, at a free slot if one is given. */
export function useHostAt(venueId: string): (slot?: FreeSlot) => void {
  const {navigate} = useNavigation();
  return slot =>
    navigate('CreateEvent', {
      venueId,
      ...(slot && {
        start: slot.start.toISOString(),
        durationMin: String(slot.offerMin),
      }),
    });
}
