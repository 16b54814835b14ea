import {overProblem, type EventDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCheckIn} from '../../../hooks/event/attendance';
import {useNow} from '../../../hooks/useNow';
import {PlayAgainButton} from '../../hosting/PlayAgainButton';
import {InvitationAnswer} from '../../inviting/InvitationAnswer';
import {WriteFailure} from '../../shared/WriteFailure';
import {nextStep, standingIn} from '../standing';
import {ActionRow} from './ActionRow';
import {CheckInButton} from './CheckInButton';
import {CheckOutButton} from './CheckOutButton';
import {LeaveWaitingListButton, UnregisterButton} from './leaveButtons';
import {RegisterActions} from './RegisterActions';
import {WalkIn} from './WalkIn';

/** The footer: the reader's next step, which moves on with the clock. */
export function EventActions({event}: {event: EventDetail}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  // Held here, since registering and checking in with one tap spans two steps.
  const checkIn = useCheckIn(event.id);

  switch (nextStep(event, standingIn(event), now)) {
    case 'answer':
      return (
        <>
          <WalkIn
            event={event}
            checkIn={checkIn}
            label={t('event.acceptAndCheckIn')}
          />
          <InvitationAnswer event={event} />
        </>
      );
    case 'register':
      return <RegisterActions event={event} checkIn={checkIn} />;
    case 'wait':
      return (
        <ActionRow event={event}>
          <LeaveWaitingListButton eventId={event.id} />
        </ActionRow>
      );
    case 'attend':
      return (
        <ActionRow leadsWithInvite event={event}>
          <UnregisterButton eventId={event.id} />
        </ActionRow>
      );
    case 'checkIn':
      return (
        <>
          <WriteFailure write={checkIn} />
          <ActionRow event={event}>
            <CheckInButton checkIn={checkIn} />
          </ActionRow>
        </>
      );
    case 'checkOut':
      return (
        <ActionRow event={event}>
          <CheckOutButton event={event} registration={event.myRegistration} />
        </ActionRow>
      );
    case null:
      return overProblem(event, now) ? (
        <PlayAgainButton event={event} />
      ) : (
        <ActionRow leadsWithInvite event={event} />
      );
  }
}
