import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {unlessGone} from '../../hooks/api/useRead';
import {useClub} from '../../hooks/clubs';
import type {ScreenProps} from '../../navigation/routes';
import {PendingScreen} from '../shared/PendingScreen';
import {ClubPage} from './detail/ClubPage';

export function ClubScreen({route}: ScreenProps<'Club'>): ReactElement {
  const {t} = useTranslation();
  const read = useClub(route.params.clubId);
  const club = unlessGone(read);

  return club ? (
    <ClubPage key={club.id} club={club} />
  ) : (
    <PendingScreen opensWithArtwork title={t('clubs.title')} read={read} />
  );
}
