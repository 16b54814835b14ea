import {subMinutes} from 'date-fns/subMinutes';
import {host, player} from '../logins';
import type {Storybook} from './Storybook';

function derbyPublished(book: Storybook): void {
  const club = 'Lakeside FBC';
  const derby = book.plan({
    title: 'Lakeside v River North',
    description:
      'The North Side derby. Doors open half an hour before face-off.',
    category: 'home_game',
    venue: 'Lakeside Arena',
    day: 'Sat',
    time: '19:00',
    durationMin: 120,
    signUps: 31,
    club,
  });
  book.tell(
    derby,
    {to: [player.name, host.name], hoursAgo: 9},
    {type: 'club_event', clubName: club, dates: 1},
  );
}

function playerWaits(book: Storybook): void {
  book
    .plan({
      title: 'Friday night futsal',
      description:
        'Two teams of five and no subs, so please give up your spot if you can’t come.',
      category: 'play',
      venue: 'Diversey Fieldhouse',
      day: 'Fri',
      time: '19:00',
      durationMin: 60,
      capacity: 10,
      signUps: 11,
      host: 'Tomás Ibáñez',
    })
    .crowd.push(player.name);
}

function seatGivenThenMoved(book: Storybook): void {
  const from = 'Priya Raman';
  const game = book.plan({
    title: 'Badminton doubles',
    description: 'One court, four players, feather shuttles.',
    category: 'play',
    venue: 'Gold Coast Racquet Hall',
    day: 'Wed',
    time: '19:30',
    durationMin: 60,
    capacity: 4,
    signUps: 6,
    host: from,
    regulars: ['Dev Kapoor', 'Kenji Mori', player.name],
  });
  const previous = {
    start: subMinutes(game.start, 30).toISOString(),
    durationMin: game.durationMin,
  };
  book.tell(game, {to: [player.name], hoursAgo: 70}, {type: 'seat_given'});
  book.tell(
    game,
    {from, to: game.crowd.slice(1), hoursAgo: 45},
    {type: 'event_changed', change: 'time', previous, dates: 1},
  );
}

function cancelled(book: Storybook): void {
  const from = 'Bea Santos';
  const reason = 'Gale warning on the lakefront.';
  const game = book.plan({
    title: 'Sunrise beach volleyball',
    description: 'Fours on the sand before the city wakes up.',
    category: 'play',
    venue: 'Lakefront Sand Courts',
    day: 'Fri',
    time: '06:45',
    durationMin: 60,
    capacity: 8,
    host: from,
    regulars: [player.name],
    cancelReason: reason,
  });
  book.tell(
    game,
    {from, to: game.crowd.slice(1), hoursAgo: 14},
    {type: 'event_changed', change: 'cancelled', reason, dates: 1},
  );
}

export const newsStories = [
  derbyPublished,
  playerWaits,
  seatGivenThenMoved,
  cancelled,
];
