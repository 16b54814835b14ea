import {isFull, waitProblem, type EventDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {
  useJoinWaitingList,
  useRegister,
  type CheckIn,
} from '../../../hooks/event/attendance';
import {useNow} from '../../../hooks/useNow';
import {useIsOffline} from '../../../store/connection';
import {problemText} from '../../../utils/problemText';
import {WriteButton} from '../../shared/WriteButton';
import {WriteFailure} from '../../shared/WriteFailure';
import {standingIn} from '../standing';
import {ActionRow} from './ActionRow';
import {useCanWalkIn, WalkIn} from './WalkIn';

interface RegisterActionsProps {
  event: EventDetail;
  checkIn: CheckIn;
}

export function RegisterActions({
  event,
  checkIn,
}: RegisterActionsProps): ReactElement {
  const {t} = useTranslation();
  const register = useRegister(event.id);
  const canWalkIn = useCanWalkIn(event);

  return (
    <>
      {register.error?.code === 'event_full' ? (
        isFull(event) && <FullNotice event={event} />
      ) : (
        <WriteFailure write={register} />
      )}
      <WalkIn
        event={event}
        checkIn={checkIn}
        label={t('event.registerAndCheckIn')}
      />
      <ActionRow event={event}>
        <WriteButton
          label={t('event.register')}
          variant={canWalkIn ? 'outline' : 'primary'}
          loading={register.isPending}
          onPress={() => {
            checkIn.reset();
            register.mutate();
          }}
        />
      </ActionRow>
    </>
  );
}

function FullNotice({event}: {event: EventDetail}): ReactElement {
  const {t} = useTranslation();
  const join = useJoinWaitingList(event.id);
  const mayWait = !waitProblem(event, standingIn(event), useNow());
  const offer = {
    label: t('event.joinWaitingList'),
    loading: join.isPending,
    disabled: useIsOffline(),
    onPress: join.mutate,
  };

  return (
    <>
      <Notice
        tone="warning"
        message={problemText({code: 'event_full'})}
        action={mayWait ? offer : undefined}
      />
      <WriteFailure write={join} />
    </>
  );
}
