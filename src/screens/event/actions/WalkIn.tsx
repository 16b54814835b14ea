import {
  fixProblem,
  isCheckInOpen,
  isFull,
  type EventDetail,
} from '@turnout/contract';
import type {ReactElement} from 'react';
import type {CheckIn} from '../../../hooks/event/attendance';
import {usePosition} from '../../../hooks/position';
import {useNow} from '../../../hooks/useNow';
import {WriteFailure} from '../../shared/WriteFailure';
import {CheckInButton} from './CheckInButton';

/** Whether someone with no seat could take one and check in, here and now. */
export function useCanWalkIn(event: EventDetail): boolean {
  const now = useNow();
  const position = usePosition().data;
  const isOnSite = position ? !fixProblem(position, event.venue) : false;
  return isOnSite && isCheckInOpen(event, now) && !isFull(event);
}

interface WalkInProps {
  event: EventDetail;
  checkIn: CheckIn;
  label: string;
}

export function WalkIn({event, checkIn, label}: WalkInProps): ReactElement {
  const canWalkIn = useCanWalkIn(event);

  return (
    <>
      {checkIn.variables?.registerFirst && <WriteFailure write={checkIn} />}
      {canWalkIn && (
        <CheckInButton registerFirst checkIn={checkIn} label={label} />
      )}
    </>
  );
}
