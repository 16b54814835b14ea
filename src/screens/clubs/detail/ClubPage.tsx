import {useNavigation} from '@react-navigation/native';
import type {ClubDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {VenueArtwork} from '../../../components/artwork/VenueArtwork';
import {PlusCircleIcon} from '../../../components/icons/icons';
import {DetailScreen} from '../../../components/layout/DetailScreen';
import {Text} from '../../../components/Text';
import {useFollowToggle} from '../../../hooks/clubs';
import {WriteButton} from '../../shared/WriteButton';
import {WriteFailure} from '../../shared/WriteFailure';
import {FollowButton} from '../FollowButton';
import {ClubEvents} from './ClubEvents';
import {ClubHeading} from './ClubHeading';
import {ClubVenues} from './ClubVenues';

/** The main button follows the club or, for its managers, adds an event. */
export function ClubPage({club}: {club: ClubDetail}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toggle = useFollowToggle(club);

  const mainButton = club.managing ? (
    <WriteButton
      icon={PlusCircleIcon}
      label={t('clubs.newEvent')}
      onPress={() => navigation.navigate('CreateClubEvent', {clubId: club.id})}
    />
  ) : (
    <FollowButton size="regular" club={club} toggle={toggle} />
  );

  return (
    <DetailScreen
      title={club.name}
      artwork={<VenueArtwork type={club.venues[0]?.type ?? 'club_ground'} />}
      onBack={navigation.goBack}
      footer={
        <>
          <WriteFailure write={toggle} />
          {mainButton}
        </>
      }>
      <ClubHeading
        club={club}
        action={
          club.managing && (
            <FollowButton size="small" club={club} toggle={toggle} />
          )
        }
      />
      {club.description ? <Text tone="quiet">{club.description}</Text> : null}
      <ClubEvents club={club} />
      {club.venues.length > 0 && <ClubVenues venues={club.venues} />}
    </DetailScreen>
  );
}
