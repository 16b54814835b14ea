import {useState, type ReactElement} from 'react';
import {useNow} from '../../../hooks/useNow';
import {useVenueBookings} from '../../../hooks/venue';
import {PendingScreen} from '../../shared/PendingScreen';
import {NewEventForm} from './NewEventForm';
import type {EventFormOptions} from './useEventForm';
import {
  blankValues,
  hintedStart,
  type FormValues,
  type TimeHints,
} from './values';

interface BlankEventFormProps extends Pick<EventFormOptions, 'venues'> {
  title: string;
  hints?: TimeHints;
  preset?: Partial<FormValues>;
}

/** Without a time to start from, it waits for the calendar and opens at a free one. */
export function BlankEventForm({
  title,
  venues,
  hints = {},
  preset,
}: BlankEventFormProps): ReactElement {
  const now = useNow();
  const [venue] = venues;
  const calendar = useVenueBookings(venue);
  const [blank, setBlank] = useState<FormValues>();
  if (!blank && (hintedStart(hints, now) || !calendar.isPending)) {
    const bookings = calendar.data?.items ?? [];
    setBlank({...blankValues(venue.id, hints, bookings, now), ...preset});
  }

  return blank ? (
    <NewEventForm title={title} venues={venues} defaultValues={blank} />
  ) : (
    <PendingScreen title={title} read={calendar} />
  );
}
