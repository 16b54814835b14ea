import {useNavigation} from '@react-navigation/native';
import {overProblem, type EventDetail} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/buttons/IconButton';
import {showToast} from '../../../components/feedback/showToast';
import {
  CalendarAddIcon,
  CalendarIcon,
  MoreIcon,
  PeopleIcon,
  WarningIcon,
} from '../../../components/icons/icons';
import {MenuSheet, type MenuAction} from '../../../components/sheets/MenuSheet';
import {useAddToCalendar} from '../../../hooks/event/detail';
import {useNow} from '../../../hooks/useNow';
import {useIsOffline} from '../../../store/connection';
import {ReportSheet} from '../../people/ReportSheet';

export function HeaderActions({event}: {event: EventDetail}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOver = overProblem(event, useNow()) !== null;
  const [sheet, setSheet] = useState<'menu' | 'report' | null>(null);
  const close = (): void => setSheet(null);

  const forEveryone: MenuAction[] = [
    {
      icon: PeopleIcon,
      label: t('event.menu.people'),
      onPress: () => navigation.navigate('Attendees', {eventId: event.id}),
    },
    {
      icon: CalendarIcon,
      label: t('event.menu.venue'),
      hint: event.venue.addressText,
      onPress: () => navigation.navigate('Venue', {venueId: event.venueId}),
    },
  ];
  const report: MenuAction = {
    icon: WarningIcon,
    label: t('event.menu.report'),
    destructive: true,
    onPress: () => setSheet('report'),
  };

  return (
    <>
      {!isOver && <AddToCalendarButton event={event} />}
      <IconButton
        icon={MoreIcon}
        label={t('event.menu.open')}
        onPress={() => setSheet('menu')}
      />
      <MenuSheet
        open={sheet === 'menu'}
        title={event.title}
        actions={event.organizer ? forEveryone : [...forEveryone, report]}
        onClose={close}
      />
      <ReportSheet
        subject={{kind: 'event', id: event.id}}
        open={sheet === 'report'}
        onClose={close}
      />
    </>
  );
}

function AddToCalendarButton({event}: {event: EventDetail}): ReactElement {
  const {t} = useTranslation();
  const add = useAddToCalendar(event);
  const onError = (): void =>
    showToast({tone: 'error', title: t('event.menu.calendarFailed')});

  return (
    <IconButton
      icon={CalendarAddIcon}
      label={t('event.menu.addToCalendar')}
      disabled={useIsOffline() || add.isPending}
      onPress={() => add.mutate(undefined, {onError})}
    />
  );
}
