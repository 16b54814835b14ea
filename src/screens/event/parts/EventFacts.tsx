import {useNavigation} from '@react-navigation/native';
import {
  checkInOpensAt,
  isCheckInOpen,
  metresBetween,
  overProblem,
  toLocalDay,
  type ListedEvent,
} from '@turnout/contract';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {i18n} from '../../../../translations';
import {Card} from '../../../components/content/Card';
import {InfoRow} from '../../../components/content/InfoRow';
import {ClockIcon, PinIcon} from '../../../components/icons/icons';
import {usePosition} from '../../../hooks/position';
import {useNow} from '../../../hooks/useNow';
import {formatDistance, formatMinutes, joinFacts} from '../../../utils/format';
import {formatSlot, formatTime, timeZoneNote} from '../../../utils/formatTime';

function timingText(event: ListedEvent, now: Date): string {
  if (overProblem(event, now)) {
    return formatMinutes(event.durationMin);
  }
  return isCheckInOpen(event, now)
    ? i18n.t('event.facts.checkInOpen')
    : i18n.t('event.facts.checkInOpens', {
        time: formatTime(checkInOpensAt(event), event.venue.timeZone),
      });
}

/** When and where, followed by any further rows. */
export function EventFacts({
  event,
  children,
}: PropsWithChildren<{event: ListedEvent}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const position = usePosition().data;
  const {venue, start} = event;
  const distance = position && formatDistance(metresBetween(position, venue));

  return (
    <Card padding="rows">
      <InfoRow
        icon={ClockIcon}
        title={formatSlot(event, venue.timeZone, now)}
        subtitle={joinFacts(
          timingText(event, now),
          timeZoneNote(start, venue.timeZone),
        )}
      />
      <InfoRow
        icon={PinIcon}
        title={venue.name}
        subtitle={joinFacts(
          t(`shared.venueType.${venue.type}`),
          distance && t('event.facts.away', {distance}),
        )}
        onPress={() =>
          navigation.navigate('Venue', {
            venueId: venue.id,
            day: toLocalDay(start, venue.timeZone),
          })
        }
      />
      {children}
    </Card>
  );
}
