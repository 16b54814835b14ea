import {useNavigation} from '@react-navigation/native';
import type {VenueDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {ClubCrest} from '../../components/artwork/ClubCrest';
import {VenueArtwork} from '../../components/artwork/VenueArtwork';
import {Button} from '../../components/buttons/Button';
import {Tag} from '../../components/content/Tag';
import {LockIcon} from '../../components/icons/icons';
import {HeaderBar} from '../../components/layout/HeaderBar';
import {StatusBarOnArtwork} from '../../components/layout/StatusBarOnArtwork';
import {Text} from '../../components/Text';
import {joinFacts} from '../../utils/format';

/** On a shorter screen the artwork gives up its room to the calendar. */
const TALL_SCREEN = 760;

export function VenueHeader({venue}: {venue: VenueDetail}): ReactElement {
  const {t} = useTranslation();
  const {goBack, navigate} = useNavigation();
  const {height, fontScale} = useWindowDimensions();
  const {clubId, clubName} = venue;

  return (
    <>
      <View className={height / fontScale < TALL_SCREEN ? 'pb-7' : 'pb-16'}>
        <StatusBarOnArtwork barStyle="dark-content" />
        <VenueArtwork type={venue.type} />
        <HeaderBar onBack={goBack} backVariant="card">
          {clubId && clubName ? (
            <Button
              truncates
              size="small"
              variant="card"
              label={clubName}
              leading={
                <ClubCrest club={{id: clubId, name: clubName}} size={22} />
              }
              className="-mr-[52px] max-w-full self-end"
              onPress={() => navigate('Club', {clubId})}
            />
          ) : null}
        </HeaderBar>
      </View>
      <View className="-mt-7 rounded-t-sheet bg-page px-gutter pt-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-0.5">
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            className="shrink">
            {venue.name}
          </Text>
          {venue.allowsUserEvents ? (
            <Tag fill="limeSoft" label={t('venue.open')} />
          ) : (
            <Tag icon={LockIcon} label={t('venue.restricted')} />
          )}
        </View>
        <Text variant="caption" tone="quiet" className="mt-1">
          {joinFacts(t(`shared.venueType.${venue.type}`), venue.addressText)}
        </Text>
      </View>
    </>
  );
}
