import {
  isFull,
  spotsLeft,
  type LinkPreview,
  type Phase,
  type Seating,
} from '@turnout/contract';
import {formatSlot, formatZone} from '../formatSlot';

export interface InviteFact {
  icon: 'clock' | 'pin' | 'people';
  title: string;
  detail: string;
}

export interface InviteStatus {
  tone: 'good' | 'warning' | 'danger' | 'plain';
  title: string;
  detail: string;
}

export function timeFact(
  {event, venue}: LinkPreview,
  locale?: string,
): InviteFact {
  return {
    icon: 'clock',
    title: formatSlot(event, venue.timeZone, locale),
    detail: `${event.durationMin} minutes · ${formatZone(event, venue.timeZone)}`,
  };
}

export function placeFact({venue}: LinkPreview): InviteFact {
  return {icon: 'pin', title: venue.name, detail: venue.addressText};
}

function describeSpots(spots: number | null): string {
  if (spots === null) {
    return 'Room for everyone';
  }
  return spots === 1 ? '1 spot left' : `${spots || 'No'} spots left`;
}

export function spotsFact({event}: LinkPreview): InviteFact {
  const going = event.registeredCount;
  return {
    icon: 'people',
    title: describeSpots(spotsLeft(event)),
    detail: going > 0 ? `${going} going` : 'Be the first to join',
  };
}

/** What to say before anything else, unless the event is simply open. */
export function statusOf(event: Seating, phase: Phase): InviteStatus | null {
  if (phase === 'cancelled') {
    const detail = 'There may be another one near you.';
    return {tone: 'danger', title: 'This event was cancelled', detail};
  }
  if (phase === 'ended') {
    const detail = 'The next one may be on the map already.';
    return {tone: 'plain', title: 'This event has ended', detail};
  }
  if (isFull(event)) {
    const detail =
      phase === 'live'
        ? 'It has started, so the waiting list is closed.'
        : 'You can still join the waiting list.';
    return {tone: 'warning', title: 'This event is full', detail};
  }
  return phase === 'live'
    ? {tone: 'good', title: 'Happening now', detail: 'Join until it ends.'}
    : null;
}
