import type {CalendarEntry, Venue} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tappable} from '../../../components/buttons/Tappable';
import {LockIcon} from '../../../components/icons/icons';
import {categoryLooks} from '../../../components/icons/looks';
import {joinFacts} from '../../../utils/format';
import {formatHours} from '../../../utils/formatTime';
import {goingText} from '../../../utils/seatText';
import {useOpenEvent} from '../../event/useOpenEvent';
import {NarrowFace, WideFace} from './BlockFace';
import type {Frame} from './metrics';

const bookedLook = {
  icon: LockIcon,
  fill: 'card',
  softFill: 'hairline',
} as const;

interface EntryBlockProps {
  entry: CalendarEntry;
  venue: Venue;
  frame: Frame;
  isNarrow: boolean;
}

export function EntryBlock({
  entry,
  venue,
  frame,
  isNarrow,
}: EntryBlockProps): ReactElement {
  const {t} = useTranslation();
  const openEvent = useOpenEvent();
  const Face = isNarrow ? NarrowFace : WideFace;
  const title = entry.booked ? t('venue.booked') : entry.title;
  const hours = formatHours(entry, venue.timeZone);
  const face = {title, height: frame.height};
  const block = {
    'aria-label': `${title}, ${hours}`,
    className: 'absolute inset-x-0 rounded-xl p-px',
    style: frame,
  };

  if (entry.booked) {
    return (
      <View accessible role="img" {...block}>
        <Face {...face} hatched look={bookedLook} detail={hours} />
      </View>
    );
  }
  const {capacity, registeredCount: going} = entry;
  const seats = capacity
    ? t('venue.seats', {going, capacity})
    : goingText(entry);
  return (
    <Tappable {...block} onPress={() => openEvent({...entry, venue})}>
      <Face
        {...face}
        look={categoryLooks[entry.category]}
        detail={joinFacts(hours, entry.hostClubName ?? seats)}
        avatarIds={entry.avatarIds}
      />
    </Tappable>
  );
}
