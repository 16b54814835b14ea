import {
  afterCheckOut,
  endOf,
  holdsSeat,
  type EventStatus,
} from '@turnout/contract';
import {addMinutes} from 'date-fns/addMinutes';
import {clubId} from './clubs';
import {personId, type PersonName} from './people';
import {namedPeople, type Plan} from './plan';
import {demoId, roll} from './seeded';
import {venueId} from './venues';
import type {Keyed} from './World';

export interface AttendedEvent {
  event: Keyed<'events'>;
  registrations: Keyed<'registrations'>[];
}

type Outcome = Omit<Keyed<'registrations'>, 'id' | 'eventId' | 'userId'>;

const noShowRate = 0.08;

function statusOf(plan: Plan, now: Date): EventStatus {
  if (plan.cancelReason) {
    return 'cancelled';
  }
  return endOf(plan) <= now ? 'finished' : 'scheduled';
}

function toEvent(
  plan: Plan,
  status: EventStatus,
  outcomes: Outcome[],
): Keyed<'events'> {
  const {id, title, description, category, start, durationMin} = plan;
  return {
    id,
    title,
    description,
    category,
    start,
    durationMin,
    status,
    venueId: venueId(plan.venue),
    hostUserId: plan.host ? personId(plan.host) : null,
    hostClubId: plan.club ? clubId(plan.club) : null,
    seriesId: plan.seriesId ?? null,
    capacity: plan.capacity ?? null,
    registeredCount: outcomes.filter(({state}) => holdsSeat(state)).length,
    inviteOnly: plan.inviteOnly ?? false,
    cancelReason: plan.cancelReason ?? null,
  };
}

/** Plays the plans out up to `now`, in the order in which they end. */
export function attend(plans: Plan[], now: Date): AttendedEvent[] {
  const busyUntil = new Map<PersonName, Date>();

  function turnOut(plan: Plan, name: PersonName): Outcome {
    const isElsewhere = (busyUntil.get(name) ?? plan.start) > plan.start;
    const staysHome =
      !namedPeople(plan).includes(name) && roll(plan.id, name) < noShowRate;
    if (isElsewhere || staysHome) {
      return {state: 'no_show'};
    }
    busyUntil.set(name, endOf(plan));
    const minutesLate = Math.round(roll(name, plan.id) * 22) - 12;
    return afterCheckOut(plan, addMinutes(plan.start, minutesLate), now);
  }

  function attendOne(plan: Plan): AttendedEvent {
    const status = statusOf(plan, now);
    const seats = plan.capacity ?? Infinity;
    const registrations = plan.crowd.map(
      (name, place): Keyed<'registrations'> => ({
        id: demoId('registration', plan.id, name),
        eventId: plan.id,
        userId: personId(name),
        ...(status === 'finished'
          ? turnOut(plan, name)
          : {state: place < seats ? 'registered' : 'waiting'}),
      }),
    );
    return {event: toEvent(plan, status, registrations), registrations};
  }

  return [...plans]
    .sort((a, b) => endOf(a).getTime() - endOf(b).getTime())
    .map(attendOne);
}
