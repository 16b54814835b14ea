import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {VenueArtwork} from '../../components/artwork/VenueArtwork';
import {DetailScreen} from '../../components/layout/DetailScreen';
import {getEventPreview, useEvent} from '../../hooks/event/detail';
import {useAwaitPayout} from '../../hooks/event/useAwaitPayout';
import type {ScreenProps} from '../../navigation/routes';
import {PendingScreen} from '../shared/PendingScreen';
import {EventActions} from './actions/EventActions';
import {HeaderActions} from './actions/HeaderActions';
import {EventBody} from './EventBody';
import {EventPreview} from './EventPreview';
import {Cheer} from './parts/Cheer';
import {sumOf} from './points';

export function EventScreen({
  route,
  navigation,
}: ScreenProps<'Event'>): ReactElement {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const read = useEvent(eventId);
  const event = read.data;
  const known = event ?? getEventPreview(eventId);
  const isGone = read.error?.code === 'not_found';
  useAwaitPayout(event && !isGone ? [event] : []);

  if (!known || isGone) {
    return (
      <PendingScreen opensWithArtwork title={t('event.title')} read={read} />
    );
  }
  return (
    // A link can hand this screen another event, which must start afresh.
    <View key={eventId} className="flex-1">
      <DetailScreen
        title={known.title}
        artwork={<VenueArtwork type={known.venue.type} />}
        onBack={navigation.goBack}
        actions={event && <HeaderActions event={event} />}
        footer={event && <EventActions event={event} />}>
        {event ? (
          <EventBody event={event} />
        ) : (
          <EventPreview event={known} read={read} />
        )}
      </DetailScreen>
      {event && (
        <>
          <Cheer score={event.myRegistration?.state === 'checked_in' ? 1 : 0} />
          <Cheer score={sumOf(event.myPoints)} />
        </>
      )}
    </View>
  );
}
