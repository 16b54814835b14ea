import {findClash, isCheckInOpen} from '@turnout/contract';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {host, manager, player} from './logins';
import {planAt, type Outline, type Plan} from './plan';

const quarterHourMs = 15 * 60_000;

const outlines: Outline[] = [
  {
    title: 'Pickup floorball',
    description:
      'The goals are out and the court is dry. Drop in whenever you get here.',
    category: 'play',
    venue: 'Oz Park Court',
    durationMin: 90,
    capacity: 10,
    signUps: 7,
    host: host.name,
    regulars: [
      player.name,
      'Elin Sandberg',
      'Sam Whitaker',
      'Noor Haddad',
      manager.name,
    ],
  },
  {
    title: 'Open-air workout',
    description:
      'Bodyweight rounds at your own pace. Join for ten minutes or stay to the end.',
    category: 'training',
    venue: 'Emerald Lawn',
    durationMin: 120,
    host: 'Grace Okafor',
  },
];

/**
 * Makes sure that both venues by the starting position are open for check-in:
 * the court with the player registered, and the lawn without her.
 */
export function planOpenNow(timetable: Plan[], now: Date): Plan[] {
  const start = new Date(now.getTime() - (now.getTime() % quarterHourMs));
  return outlines.flatMap(outline => {
    const booked = timetable.filter(plan => plan.venue === outline.venue);
    if (
      booked.some(plan => isCheckInOpen({...plan, status: 'scheduled'}, now))
    ) {
      return [];
    }
    const next = findClash({...outline, start}, booked);
    const durationMin = next
      ? differenceInMinutes(next.start, start)
      : outline.durationMin;
    return [planAt({...outline, durationMin}, start)];
  });
}
