import type {LocalDay, VenueDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {unlessGone} from '../../hooks/api/useRead';
import {useToday} from '../../hooks/useNow';
import {useVenue} from '../../hooks/venue';
import type {ScreenProps} from '../../navigation/routes';
import {PendingScreen} from '../shared/PendingScreen';
import {VenueCalendar} from './calendar/VenueCalendar';
import {CreateEventButton} from './CreateEventButton';
import {dayFromHint} from './layout/days';
import {VenueHeader} from './VenueHeader';

export function VenueScreen(props: ScreenProps<'Venue'>): ReactElement {
  const {t} = useTranslation();
  const read = useVenue(props.route.params.venueId);
  const venue = unlessGone(read);

  return venue ? (
    <VenuePage venue={venue} {...props} />
  ) : (
    <PendingScreen opensWithArtwork title={t('venue.title')} read={read} />
  );
}

function VenuePage({
  venue,
  route,
  navigation,
}: ScreenProps<'Venue'> & {venue: VenueDetail}): ReactElement {
  const today = useToday(venue.timeZone);
  const day = dayFromHint(route.params.day, today);
  const showDay = (shown: LocalDay): void => navigation.setParams({day: shown});

  return (
    <ScreenFrame
      footer={
        venue.allowsUserEvents && <CreateEventButton venue={venue} day={day} />
      }>
      <VenueHeader venue={venue} />
      <VenueCalendar
        venue={venue}
        day={day}
        today={today}
        onShowDay={showDay}
      />
    </ScreenFrame>
  );
}
