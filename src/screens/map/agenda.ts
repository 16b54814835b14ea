import {phaseOf, type ListedEvent, type MapVenue} from '@turnout/contract';

interface Agenda {
  /** Soonest first. */
  ahead: ListedEvent[];
  /** Latest first. */
  finished: ListedEvent[];
}

export function agendaOf(venues: MapVenue[], now: Date): Agenda {
  const byStart = venues
    .flatMap(({events, ...venue}) => events.map(event => ({...event, venue})))
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  const isFinished = (event: ListedEvent): boolean =>
    phaseOf(event, now) === 'ended';

  return {
    ahead: byStart.filter(event => !isFinished(event)),
    finished: byStart.filter(isFinished).reverse(),
  };
}

/** What is still to come, then what is finished. */
export function eventsAt(venues: MapVenue[], now: Date): ListedEvent[] {
  const {ahead, finished} = agendaOf(venues, now);
  return [...ahead, ...finished];
}
