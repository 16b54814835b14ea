import type {Category} from '@turnout/contract';
import {subWeeks} from 'date-fns/subWeeks';
import {planAt, weeklyStarts, type Plan} from '../plan';
import {demoId} from '../seeded';
import {cityGames} from './cityGames';
import {homeGames} from './homeGames';
import {localGames} from './localGames';
import {shifts} from './shifts';
import {trainings} from './trainings';
import type {Weekly} from './Weekly';

const weeksAround = 2;

const timetable: [Category, Weekly[]][] = [
  ['play', [...localGames, ...cityGames]],
  ['training', trainings],
  ['home_game', homeGames],
  ['volunteer', shifts],
];

function planDates(category: Category, weekly: Weekly, now: Date): Plan[] {
  const {days, time, weeksPlayed = weeksAround, ...outline} = weekly;
  const since = subWeeks(now, weeksPlayed);
  return days.flatMap(day => {
    const seriesId =
      category === 'home_game'
        ? undefined
        : demoId('series', outline.title, day);
    return weeklyStarts(since, day, time, weeksPlayed + weeksAround).map(
      start => planAt({...outline, category, seriesId}, start),
    );
  });
}

export function planTimetable(now: Date): Plan[] {
  return timetable.flatMap(([category, entries]) =>
    entries.flatMap(weekly => planDates(category, weekly, now)),
  );
}
