import {StackActions, useNavigation} from '@react-navigation/native';
import {startOf, type EventDetail} from '@turnout/contract';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/content/Card';
import {InfoRow} from '../../../components/content/InfoRow';
import {CalendarIcon, RepeatIcon} from '../../../components/icons/icons';
import {Sheet} from '../../../components/sheets/Sheet';
import {useNow} from '../../../hooks/useNow';
import {useVenueBookings} from '../../../hooks/venue';
import {joinFacts} from '../../../utils/format';
import {formatStart} from '../../../utils/formatTime';
import {goingText, spotsText} from '../../../utils/seatText';
import {Pending} from '../../shared/Pending';

/** Says that an event repeats, and leads to its later dates. */
export function SeriesRow({event}: {event: EventDetail}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const chosenId = useRef<string>(null);

  const choose = (eventId: string | null): void => {
    chosenId.current = eventId;
    setOpen(false);
  };
  const openChosen = (): void => {
    const eventId = chosenId.current;
    chosenId.current = null;
    if (eventId) {
      navigation.dispatch(StackActions.push('Event', {eventId}));
    }
  };

  return (
    <>
      <InfoRow
        icon={RepeatIcon}
        title={t('event.series.weekly')}
        subtitle={t('event.series.more', {count: event.laterDates})}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        title={t('event.series.title')}
        onClose={() => choose(null)}
        onClosed={openChosen}>
        <LaterDates event={event} onChoose={choose} />
      </Sheet>
    </>
  );
}

interface LaterDatesProps {
  event: EventDetail;
  onChoose(eventId: string): void;
}

function LaterDates({event, onChoose}: LaterDatesProps): ReactElement {
  const now = useNow();
  const calendar = useVenueBookings(event.venue);
  if (!calendar.data) {
    return <Pending compact read={calendar} />;
  }
  const dates = calendar.data.items
    .filter(entry => !entry.booked)
    .filter(({seriesId}) => seriesId === event.seriesId)
    .filter(date => startOf(date) > startOf(event));

  return (
    <Card padding="rows">
      {dates.map(date => (
        <InfoRow
          key={date.id}
          icon={CalendarIcon}
          title={formatStart(date.start, event.venue.timeZone, now)}
          subtitle={joinFacts(goingText(date), spotsText(date))}
          onPress={() => onChoose(date.id)}
        />
      ))}
    </Card>
  );
}
