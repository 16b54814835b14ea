import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClub} from '../../hooks/clubs';
import type {ScreenProps} from '../../navigation/routes';
import {problemText} from '../../utils/problemText';
import {PendingScreen} from '../shared/PendingScreen';
import {BlankEventForm} from './form/BlankEventForm';
import {RefusedScreen} from './RefusedScreen';

export function CreateClubEventScreen({
  route,
}: ScreenProps<'CreateClubEvent'>): ReactElement {
  const {t} = useTranslation();
  const read = useClub(route.params.clubId);
  const club = read.data;
  const title = t('clubs.newEvent');
  if (!club) {
    return <PendingScreen title={title} read={read} />;
  }
  const [firstVenue, ...otherVenues] = club.venues;
  if (!club.managing || !firstVenue) {
    const reason = club.managing
      ? t('hosting.form.noVenues')
      : problemText({code: 'not_club_manager'});
    return <RefusedScreen title={title} reason={reason} />;
  }

  return (
    <BlankEventForm
      key={club.id}
      title={title}
      venues={[firstVenue, ...otherVenues]}
      preset={{hostClubId: club.id, category: 'home_game'}}
    />
  );
}
