import {phaseOf, type Instant, type TimedEvent} from '@turnout/contract';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {i18n} from '../../../translations';
import {formatMinutes} from '../../utils/format';

const SOON_MIN = 60;

function minutesUntil(instant: Instant, now: Date): number {
  return differenceInMinutes(instant, now, {roundingMethod: 'ceil'});
}

/** 1 h 5 min */
export function timeUntil(instant: Instant, now: Date): string {
  return formatMinutes(minutesUntil(instant, now));
}

/** "On now" or "In 25 min"; null for an event that is further off, or over. */
export function soonText(event: TimedEvent, now: Date): string | null {
  const phase = phaseOf(event, now);
  if (phase === 'live') {
    return i18n.t('event.onNow');
  }
  return phase === 'upcoming' && minutesUntil(event.start, now) <= SOON_MIN
    ? i18n.t('event.startsIn', {time: timeUntil(event.start, now)})
    : null;
}
