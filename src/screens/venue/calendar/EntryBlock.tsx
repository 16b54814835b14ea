import {useNavigation} from '@react-navigation/native';
import type {CalendarEntry} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tappable} from '../../../components/buttons/Tappable';
import {LockIcon} from '../../../components/icons/icons';
import {categoryLooks} from '../../../components/icons/looks';
import {joinFacts} from '../../../utils/format';
import {formatHours} from '../../../utils/formatTime';
import {goingText} from '../../../utils/seatText';
import {NarrowFace, WideFace} from './BlockFace';
import type {Frame} from './metrics';

const bookedLook = {icon: LockIcon, fill: 'card', softFill: 'page'} as const;

interface EntryBlockProps {
  entry: CalendarEntry;
  timeZone: string;
  frame: Frame;
  isNarrow: boolean;
}

export function EntryBlock({
  entry,
  timeZone,
  frame,
  isNarrow,
}: EntryBlockProps): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const Face = isNarrow ? NarrowFace : WideFace;
  const title = entry.booked ? t('venue.booked') : entry.title;
  const hours = formatHours(entry, timeZone);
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
    <Tappable {...block} onPress={() => navigate('Event', {eventId: entry.id})}>
      <Face
        {...face}
        look={categoryLooks[entry.category]}
        detail={joinFacts(hours, entry.hostClubName ?? seats)}
        avatarIds={entry.avatarIds}
      />
    </Tappable>
  );
}
