import {noticeSchema} from '@turnout/contract';
import {noticePath, noticeText} from '../../../src/utils/noticeText';
import {
  deviceTimeZone,
  formatSlot,
  formatStart,
} from '../../../src/utils/formatTime';
import {at} from '../../support/chicago';

const now = new Date(at('12:00'));
const timeZone = deviceTimeZone();
const event = {
  title: 'Futsal',
  category: 'play',
  start: at('18:00'),
  durationMin: 60,
  venueName: 'Oz Park',
  timeZone,
};
const previous = {start: at('17:00'), durationMin: 90};
const news = notice => ({
  event,
  dates: 1,
  targetId: 'e1',
  actor: {displayName: 'Elin'},
  ...notice,
});
const textOf = notice => noticeText(news(notice), now);

const sentences = {
  'Elin invited you to Futsal': {type: 'invite'},
  'Elin is waiting for your answer to Futsal': {type: 'invite_nudge'},
  'Elin accepted your invitation to Futsal': {type: 'invite_accepted'},
  'Lakeside published Futsal': {type: 'club_event', clubName: 'Lakeside'},
  'Futsal has a new time': {type: 'event_changed', change: 'time', previous},
  'Futsal is cancelled': {
    type: 'event_changed',
    change: 'cancelled',
    reason: '',
  },
  'Elin wrote to everyone in Futsal': {type: 'announcement', text: 'Hi'},
  'Elin removed you from Futsal': {type: 'removed'},
  'A spot opened up, and you’re going to Futsal': {type: 'seat_given'},
  'Check-in is open for Futsal': {type: 'reminder'},
  'You reached level 3': {type: 'level_up', level: 3},
  'You earned the Superplayer Gold trophy': {
    type: 'trophy',
    kind: 'player',
    tier: 'gold',
  },
};

test('there is a sentence for every notice type', () => {
  const notices = Object.values(sentences);
  expect(notices.map(({type}) => type)).toEqual(
    noticeSchema.options.map(({shape}) => shape.type.value),
  );
  expect(notices.map(notice => textOf(notice).sentence)).toEqual(
    Object.keys(sentences),
  );
});

test('someone who has left Turnout is a former member', () => {
  expect(textOf({type: 'invite', actor: null}).sentence).toBe(
    'A former member invited you to Futsal',
  );
});

test('a series says how many dates it covers', () => {
  expect(textOf({type: 'invite', dates: 4}).detail).toBe(
    `${formatStart(event.start, timeZone, now)} · 4 dates · Oz Park`,
  );
});

test('a change of time gives the new and the old', () => {
  expect(textOf(sentences['Futsal has a new time']).detail).toBe(
    `Now: ${formatSlot(event, timeZone, now)}\nWas: ${formatSlot(previous, timeZone, now)}`,
  );
});

test('a cancellation quotes its reason, if it has one', () => {
  const cancelled = sentences['Futsal is cancelled'];
  expect(textOf(cancelled).quote).toBeUndefined();
  expect(textOf({...cancelled, reason: 'Rain'}).quote).toBe('“Rain”');
});

test('names that look like templates stay text', () => {
  const notice = {
    type: 'invite',
    actor: {displayName: '$& <b>'},
    event: {...event, title: '$t(common.back) {{name}}'},
  };
  expect(textOf(notice).sentence).toBe(
    '$& <b> invited you to $t(common.back) {{name}}',
  );
});

test('a tap leads to the event, the rewards or the cabinet', () => {
  const paths = ['invite', 'level_up', 'trophy'].map(type =>
    noticePath(news({type})),
  );
  expect(paths).toEqual(['/events/e1', '/progress', '/trophies']);
});
