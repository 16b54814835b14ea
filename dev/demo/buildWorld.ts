import {compareAsc} from 'date-fns/compareAsc';
import {subWeeks} from 'date-fns/subWeeks';
import {attend} from './attendance';
import {postalCodes} from './chicago';
import {clubManagers, clubs, follows} from './clubs';
import {planOpenNow} from './openNow';
import {people} from './people';
import {careerOf, entriesFor} from './progress';
import {rewards} from './rewards';
import {invitationStories} from './stories/invitations';
import {newsStories} from './stories/news';
import {Storybook} from './stories/Storybook';
import {planTimetable} from './timetable/planTimetable';
import {venues} from './venues';
import type {World} from './World';

/** Demo Chicago as it stands at `now`. The same instant gives the same rows. */
export function buildWorld(now: Date): World {
  const book = new Storybook(now);
  [...invitationStories, ...newsStories].forEach(write => write(book));

  const timetable = planTimetable(now);
  const attended = attend(
    [...timetable, ...planOpenNow(timetable, now), ...book.plans],
    now,
  );
  const pointEntries = attended.flatMap(entriesFor);
  const careers = people.map(user => careerOf(user, pointEntries));
  const createdAt = subWeeks(now, 26);

  return {
    users: careers.map(({user}) => ({...user, createdAt})),
    clubs,
    clubManagers,
    follows: follows.map(follow => ({...follow, createdAt})),
    venues,
    events: attended.map(({event}) => event),
    registrations: attended.flatMap(({registrations}) => registrations),
    announcements: book.announcements,
    invitations: book.invitations,
    pointEntries,
    rewards,
    earnedRewards: careers.flatMap(career => career.earnedRewards),
    trophies: careers.flatMap(career => career.trophies),
    notifications: [book, ...careers]
      .flatMap(({notifications}) => notifications)
      .sort((a, b) => compareAsc(a.createdAt, b.createdAt)),
    postalCodes,
  };
}
