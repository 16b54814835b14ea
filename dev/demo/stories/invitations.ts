import {host, manager, player} from '../logins';
import type {PersonName} from '../people';
import type {Storybook} from './Storybook';

function invitedToSeries(book: Storybook): void {
  const from = 'Elin Sandberg';
  const game = book.plan({
    title: 'Saturday family game',
    description:
      'Floorball for grown-ups and kids together. Soft ball, no slap shots.',
    category: 'play',
    venue: 'Wicker Park Rink',
    day: 'Sat',
    time: '11:00',
    weeks: 3,
    durationMin: 60,
    capacity: 12,
    signUps: 8,
    host: from,
  });
  book.invite(game, {from, to: [player.name, manager.name], hoursAgo: 0.7});
}

function invitedToShift(book: Storybook): void {
  const from = 'Sam Whitaker';
  const shift = book.plan({
    title: 'Match-day kiosk shift',
    description:
      'Pour coffee and sell scarves before the game. The takings go to the juniors.',
    category: 'volunteer',
    venue: 'Lakeside Arena',
    day: 'Sun',
    time: '13:00',
    durationMin: 120,
    capacity: 5,
    signUps: 3,
    club: 'Lakeside FBC',
    regulars: [from],
  });
  book.invite(shift, {from, to: [player.name, host.name], hoursAgo: 20});
}

function inviteOnly(book: Storybook): void {
  const from = host.name;
  const regulars: PersonName[] = [
    player.name,
    'Noor Haddad',
    'Sam Whitaker',
    'Dev Kapoor',
  ];
  const game = book.plan({
    title: 'Jo’s friends and family cup',
    description: 'Three short games, a very small trophy, and cake.',
    category: 'play',
    venue: 'Wrightwood Hall',
    day: 'Sat',
    time: '16:00',
    durationMin: 120,
    capacity: 12,
    signUps: 5,
    host: from,
    regulars,
    inviteOnly: true,
  });
  book.invite(game, {
    from,
    to: [...regulars, 'Elin Sandberg', 'Amara Diallo'],
    hoursAgo: 96,
  });
  book.invite(game, {from, to: ['Owen Gallagher'], hoursAgo: 95}, 'declined');
  book.tell(
    game,
    {from: player.name, to: [from], hoursAgo: 90},
    {type: 'invite_accepted'},
  );
  book.tell(
    game,
    {from: 'Dev Kapoor', to: [from], hoursAgo: 5},
    {type: 'invite_accepted'},
  );
  book.announce(
    game,
    from,
    3,
    'Use the side door on Racine. The front is locked at weekends.',
  );
}

function playerInvites(book: Storybook): void {
  const from = player.name;
  const regulars: PersonName[] = ['Priya Raman', 'Kenji Mori'];
  const game = book.plan({
    title: '3-on-3 rematch',
    description: 'Last time ended 9–9. This time somebody wins.',
    category: 'play',
    venue: 'Deming Street Cage',
    day: 'Mon',
    time: '18:00',
    durationMin: 60,
    capacity: 6,
    signUps: 3,
    host: from,
    regulars,
  });
  book.invite(game, {
    from,
    to: [...regulars, host.name, 'Noor Haddad'],
    hoursAgo: 30,
  });
  book.invite(game, {from, to: ['Zoë Lindqvist'], hoursAgo: 29}, 'declined');
  book.tell(
    game,
    {from: 'Priya Raman', to: [from], hoursAgo: 26},
    {type: 'invite_accepted'},
  );
}

export const invitationStories = [
  invitedToSeries,
  invitedToShift,
  inviteOnly,
  playerInvites,
];
