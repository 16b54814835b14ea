import {useNavigation} from '@react-navigation/native';
import {phaseOf} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/content/Card';
import {InfoRow} from '../../../components/content/InfoRow';
import {PinIcon} from '../../../components/icons/icons';
import {IconTile} from '../../../components/icons/IconTile';
import {Sheet} from '../../../components/sheets/Sheet';
import {useNow} from '../../../hooks/useNow';
import {joinFacts} from '../../../utils/format';
import {formatStart} from '../../../utils/formatTime';
import {goingText} from '../../../utils/seatText';
import {useOpenEvent} from '../../event/useOpenEvent';
import {EventRow} from '../../shared/EventRow';
import {eventsAt} from '../agenda';
import {EventState} from '../list/EventCard';
import type {Spot} from './spots';

interface SpotChooserProps {
  /** Null while closed. */
  spot: Spot | null;
  onClose(): void;
}

/** Leads to each venue and event behind a pin. */
export function SpotChooser({spot, onClose}: SpotChooserProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const now = useNow();

  return (
    <Sheet
      open={spot !== null}
      title={t('map.chooser.title')}
      onClose={onClose}>
      {spot?.map(venue => (
        <Card key={venue.id} padding="rows">
          <InfoRow
            leading={<IconTile round icon={PinIcon} fill="page" />}
            title={venue.name}
            subtitle={joinFacts(
              t(`shared.venueType.${venue.type}`),
              t('map.chooser.calendar'),
            )}
            onPress={() => {
              onClose();
              navigation.navigate('Venue', {venueId: venue.id});
            }}
          />
          {venue.events.length > 0 && (
            <View className="my-1.5 h-px bg-hairline" />
          )}
          {eventsAt([venue], now).map(event => (
            <EventRow
              key={event.id}
              event={event}
              muted={phaseOf(event, now) === 'ended'}
              subtitle={joinFacts(
                formatStart(event.start, venue.timeZone, now),
                goingText(event),
              )}
              trailing={<EventState event={event} />}
              onPress={() => {
                onClose();
                openEvent(event);
              }}
            />
          ))}
        </Card>
      ))}
    </Sheet>
  );
}
