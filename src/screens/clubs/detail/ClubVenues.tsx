import {useNavigation} from '@react-navigation/native';
import type {Venue} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {VenueArtwork} from '../../../components/artwork/VenueArtwork';
import {Card} from '../../../components/content/Card';
import {InfoRow} from '../../../components/content/InfoRow';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {joinFacts} from '../../../utils/format';

export function ClubVenues({venues}: {venues: Venue[]}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('clubs.venues')} className="mt-1" />
      <Card padding="rows">
        {venues.map(({id, name, type, addressText}) => (
          <InfoRow
            key={id}
            title={name}
            subtitle={joinFacts(t(`shared.venueType.${type}`), addressText)}
            leading={
              <View className="h-12 w-12 overflow-hidden rounded-field">
                <VenueArtwork type={type} />
              </View>
            }
            onPress={() => navigation.navigate('Venue', {venueId: id})}
          />
        ))}
      </Card>
    </>
  );
}
