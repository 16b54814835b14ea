import {useNavigation} from '@react-navigation/native';
import {isFull, waitProblem, type EventSummary} from '@turnout/contract';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../components/buttons/Button';
import {showToast} from '../../../components/feedback/showToast';
import {useJoinWaitingList} from '../../../hooks/event/attendance';
import {useAccept, useDecline} from '../../../hooks/inviting/answering';
import {useNow} from '../../../hooks/useNow';
import type {Reply} from './ReplyButtons';

export interface OpenInvitation {
  id: string;
  event: EventSummary;
  waitingPlace: number | null;
}

export function useReply({id, event, waitingPlace}: OpenInvitation): Reply {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const join = useJoinWaitingList(event.id);
  const accept = useAccept(id, () =>
    showToast({title: t('inviting.reply.accepted'), detail: event.title}),
  );
  const decline = useDecline(id, () =>
    showToast({
      tone: 'info',
      title: t('inviting.reply.declined'),
      detail: t('inviting.reply.changeYourMind'),
      onPress: () => navigation.navigate('Event', {eventId: event.id}),
    }),
  );

  const writes = {accept, decline, join};
  const buttonFor = (name: keyof typeof writes): ButtonProps => ({
    label: t(`inviting.reply.${name}`),
    loading: writes[name].isPending,
    disabled:
      !writes[name].isPending &&
      Object.values(writes).some(write => write.isPending),
    onPress() {
      Object.values(writes).forEach(write => write.reset());
      writes[name].mutate();
    },
  });

  const hasQueue = !waitProblem(
    event,
    {registration: null, invitation: 'pending'},
    now,
  );
  const toQueue = waitingPlace === null ? buttonFor('join') : null;
  const error = accept.error ?? decline.error ?? join.error;
  const hasFreedUp = error?.code === 'event_full' && !isFull(event);

  return {
    yes: hasQueue ? toQueue : buttonFor('accept'),
    no: buttonFor('decline'),
    error: hasFreedUp ? null : error,
  };
}
