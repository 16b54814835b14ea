import {
  cancellationNotice,
  canSee,
  inviteNotice,
  isConcerned,
  noticeSchema,
  timeChangeNotice,
} from '@turnout/contract';
import {at, timeZone} from '../support/chicago';
import {anEvent, clockAt, standing} from './support/scenes';

test.each([
  [[], false, false, false],
  [[null, 'pending'], true, false, true],
  [[null, 'declined'], true, false, false],
  [['waiting'], true, false, true],
  [['registered'], true, true, true],
  [['completed'], true, true, true],
  [['no_show'], true, true, false],
  [['withdrawn', 'accepted'], true, false, false],
  [['removed'], false, false, false],
])(
  'standing %j: sees it if invite-only %s, despite a block %s; hears its news %s',
  (states, ...expected) => {
    const viewer = standing(...states);
    expect(canSee({inviteOnly: false}, viewer)).toBe(true);
    expect([
      canSee({inviteOnly: true}, viewer),
      canSee({inviteOnly: false}, {...viewer, blockedWithHost: true}),
      isConcerned(viewer),
    ]).toEqual(expected);
  },
);

test('a host with no seat sees their invite-only event', () => {
  expect(canSee({inviteOnly: true}, {...standing(), isHost: true})).toBe(true);
});

describe('a notice', () => {
  const event = anEvent({venueName: 'Wicker Park Court', timeZone});
  const before = anEvent({start: clockAt('17:00'), durationMin: 45});

  test.each([
    inviteNotice(event, 3),
    timeChangeNotice(event, 1, before),
    cancellationNotice(event, 1, 'Rain'),
  ])('holds just what the contract says of $type $change', notice => {
    expect(noticeSchema.parse(notice)).toStrictEqual(notice);
  });

  test('of a new time gives the old one too', () => {
    expect(timeChangeNotice(event, 1, before)).toMatchObject({
      event: {start: at('18:00'), durationMin: 60},
      previous: {start: at('17:00'), durationMin: 45},
    });
  });
});
