import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {unlessGone} from '../../hooks/api/useRead';
import {useEvent} from '../../hooks/event/detail';
import {useEarlierEvent} from '../../hooks/inviting/sending';
import {useMe} from '../../hooks/useMe';
import type {ScreenProps} from '../../navigation/routes';
import {PendingScreen} from '../shared/PendingScreen';
import {InviteViews} from './InviteViews';
import {without} from './picking/selection';

export function InviteScreen(screen: ScreenProps<'Invite'>): ReactElement {
  const {t} = useTranslation();
  const me = useMe();
  const {eventId, playersOf} = screen.route.params;
  const read = useEvent(eventId);
  const event = unlessGone(read);
  const earlier = useEarlierEvent(playersOf);
  const awaitsPlayers = earlier.isLoading && !earlier.isFetched;

  if (!event || awaitsPlayers) {
    return <PendingScreen title={t('inviting.title')} read={read} />;
  }
  return (
    <InviteViews
      key={eventId}
      event={event}
      preselected={without(earlier.data?.attendees ?? [], [
        me,
        ...event.attendees,
      ])}
      {...screen}
    />
  );
}
