import {useNavigation} from '@react-navigation/native';
import {metresBetween, type Coordinates} from '@turnout/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {i18n} from '../../../../translations';
import {Card} from '../../../components/content/Card';
import {InfoRow} from '../../../components/content/InfoRow';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {PinIcon} from '../../../components/icons/icons';
import type {Whereabouts} from '../../../hooks/position';
import {formatDistance, joinFacts} from '../../../utils/format';
import {formatDayNear} from '../../../utils/formatTime';
import {EventCard} from './EventCard';
import type {Heading, Row} from './rows';

function titleOf(heading: Heading): string {
  if (!('day' in heading)) {
    return i18n.t(`map.list.${heading.kind}`);
  }
  return heading.kind === 'finished' && heading.day === heading.today
    ? i18n.t('map.list.earlierToday')
    : formatDayNear(heading.day, heading.today);
}

interface NearbyRowProps {
  row: Row;
  origin: Whereabouts;
  /** Shown beside a heading. */
  note?: string;
}

function RowContent({row, origin, note}: NearbyRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Nobody is at the middle of the country, so a distance from it says nothing.
  const distanceTo = (place: Coordinates): string | null =>
    origin.source === 'country'
      ? null
      : formatDistance(metresBetween(origin, place));

  switch (row.kind) {
    case 'event':
      return (
        <EventCard
          event={row.event}
          distance={distanceTo(row.event.venue)}
          showsPeople={row.isNext}
        />
      );
    case 'venue':
      return (
        <Card padding="rows">
          <InfoRow
            icon={PinIcon}
            title={row.venue.name}
            subtitle={joinFacts(
              t(`shared.venueType.${row.venue.type}`),
              distanceTo(row.venue),
            )}
            onPress={() =>
              navigation.navigate('Venue', {venueId: row.venue.id})
            }
          />
        </Card>
      );
    default:
      return (
        <SectionHeader title={titleOf(row)} note={note} className="pt-1" />
      );
  }
}

// Every pan makes the rows anew, though most of them say what they said before.
export const NearbyRow = memo(
  RowContent,
  (a, b) => JSON.stringify(a) === JSON.stringify(b),
);
