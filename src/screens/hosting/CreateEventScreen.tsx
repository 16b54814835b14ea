import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useVenue} from '../../hooks/venue';
import type {ScreenProps} from '../../navigation/routes';
import {problemText} from '../../utils/problemText';
import {PendingScreen} from '../shared/PendingScreen';
import {BlankEventForm} from './form/BlankEventForm';
import {RefusedScreen} from './RefusedScreen';

export function CreateEventScreen({
  route,
}: ScreenProps<'CreateEvent'>): ReactElement {
  const {t} = useTranslation();
  const read = useVenue(route.params.venueId);
  const venue = read.data;
  if (!venue) {
    return <PendingScreen title={t('hosting.form.new')} read={read} />;
  }
  const title = t('hosting.form.newAt', {venue: venue.name});

  return venue.allowsUserEvents ? (
    <BlankEventForm
      key={venue.id}
      title={title}
      venues={[venue]}
      hints={route.params}
    />
  ) : (
    <RefusedScreen
      title={title}
      reason={problemText({code: 'venue_restricted'})}
    />
  );
}
