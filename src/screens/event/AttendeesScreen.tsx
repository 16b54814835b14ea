import type {Attendee} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SectionHeader} from '../../components/content/SectionHeader';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {StackScreen} from '../../components/layout/StackScreen';
import {unlessGone} from '../../hooks/api/useRead';
import {
  useAttendees,
  type AttendeeListName,
} from '../../hooks/event/attendance';
import {useEvent} from '../../hooks/event/detail';
import type {ScreenProps} from '../../navigation/routes';
import {goingText} from '../../utils/seatText';
import {AttendeeSheet} from '../hosting/AttendeeSheet';
import {PagedList} from '../shared/PagedList';
import {PendingScreen} from '../shared/PendingScreen';
import {AttendeeRow} from './parts/AttendeeRow';

export function AttendeesScreen({
  route,
  navigation,
}: ScreenProps<'Attendees'>): ReactElement {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const [list, setList] = useState<AttendeeListName>('going');
  const [person, setPerson] = useState<Attendee | null>(null);
  const people = useAttendees(eventId, list);
  const read = useEvent(eventId);
  const event = unlessGone(read);
  const title = t('event.attendees.title');

  if (!event) {
    return <PendingScreen title={title} read={read} />;
  }
  const checkedIn = event.organizer?.checkedInCount;
  const counts = {going: event.registeredCount, waiting: event.waitingCount};
  const hasQueue = event.waitingCount > 0 || list === 'waiting';

  const header = (
    <View className="gap-3">
      <SectionHeader
        title={event.title}
        note={
          checkedIn
            ? t('hosting.tools.checkedIn', {count: checkedIn})
            : goingText(event)
        }
      />
      {event.organizer && hasQueue && (
        <SegmentedControl
          label={t('event.attendees.lists')}
          options={(['going', 'waiting'] as const).map(value => ({
            value,
            label: t(`event.attendees.${value}`, {count: counts[value]}),
          }))}
          value={list}
          onChange={setList}
        />
      )}
    </View>
  );

  return (
    <StackScreen
      title={title}
      glow="lime"
      onBack={navigation.goBack}
      scroll={false}>
      <PagedList
        pages={people}
        rows={people.data}
        ListHeaderComponent={header}
        renderItem={({item, index}) => (
          <AttendeeRow
            person={item}
            place={index + 1}
            isHost={item.id === event.hostUserId}
            onPress={() => setPerson(item)}
          />
        )}
        empty={
          <EmptyState
            illustration="invitations"
            title={t(`event.attendees.empty.${list}`)}
            action={{
              label: t('event.attendees.back'),
              onPress: () => navigation.popTo('Event', {eventId}),
            }}
          />
        }
      />
      <AttendeeSheet
        event={event}
        person={person}
        onClose={() => setPerson(null)}
      />
    </StackScreen>
  );
}
