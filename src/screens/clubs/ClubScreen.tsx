import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClub} from '../../hooks/clubs';
import type {ScreenProps} from '../../navigation/routes';
import {PendingScreen} from '../shared/PendingScreen';
import {ClubPage} from './detail/ClubPage';

export function ClubScreen({route}: ScreenProps<'Club'>): ReactElement {
  const {t} = useTranslation();
  const read = useClub(route.params.clubId);

  return read.data && read.error?.code !== 'not_found' ? (
    <ClubPage key={read.data.id} club={read.data} />
  ) : (
    <PendingScreen title={t('clubs.title')} read={read} />
  );
}
