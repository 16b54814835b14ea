import {isFull, phaseOf, type ListedEvent} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/content/Card';
import {Tag} from '../../../components/content/Tag';
import {Icon} from '../../../components/icons/Icon';
import {ChevronRightIcon} from '../../../components/icons/icons';
import {AvatarStack} from '../../../components/people/AvatarStack';
import {Text} from '../../../components/Text';
import {useEventGlance} from '../../../hooks/event/detail';
import {useNow} from '../../../hooks/useNow';
import {joinFacts} from '../../../utils/format';
import {formatTime} from '../../../utils/formatTime';
import {goingText, spotsText} from '../../../utils/seatText';
import {soonText} from '../../event/countdown';
import {MarkTag} from '../../event/parts/MarkTag';
import {pointsOnOffer} from '../../event/points';
import {useOpenEvent} from '../../event/useOpenEvent';
import {EventRow} from '../../shared/EventRow';

interface EventCardProps {
  event: ListedEvent;
  distance: string | null;
  /** This takes a request, so it is for one card alone. */
  showsPeople: boolean;
}

export function EventCard({
  event,
  distance,
  showsPeople,
}: EventCardProps): ReactElement {
  const openEvent = useOpenEvent();
  const now = useNow();
  const {start, venue} = event;

  return (
    <Card padding="rows" onPress={() => openEvent(event)}>
      <EventRow
        event={event}
        muted={phaseOf(event, now) === 'ended'}
        subtitle={joinFacts(
          formatTime(start, venue.timeZone),
          venue.name,
          distance,
        )}
        trailing={<EventState event={event} />}
      />
      {showsPeople && <People event={event} />}
    </Card>
  );
}

/** Ends an event's row: what is worth knowing at a glance, or else a chevron. */
export function EventState({event}: {event: ListedEvent}): ReactElement {
  const now = useNow();
  const full = isFull(event) && spotsText(event);
  const soon = soonText(event, now);

  if (phaseOf(event, now) === 'ended') {
    return <MarkTag mark="ended" />;
  }
  if (full) {
    return <Tag label={full} fill="yellowSoft" />;
  }
  return soon ? (
    <Tag label={soon} fill="limeSoft" />
  ) : (
    <Icon icon={ChevronRightIcon} size={16} />
  );
}

function People({event}: {event: ListedEvent}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const attendees = useEventGlance(event.id).data?.attendees;
  // Blank faces hold the room, so that nothing shifts when the real ones come.
  const avatarIds =
    attendees?.map(({avatarId}) => avatarId) ??
    Array<null>(event.registeredCount).fill(null);

  return (
    <View className="min-h-9 flex-row items-center gap-2 pb-1.5">
      {avatarIds.length > 0 && <AvatarStack avatarIds={avatarIds} />}
      <Text variant="caption" tone="quiet" className="flex-1">
        {joinFacts(goingText(event), !isFull(event) && spotsText(event))}
      </Text>
      <Text variant="label">
        {t('event.points', {count: pointsOnOffer(event, now)})}
      </Text>
    </View>
  );
}
