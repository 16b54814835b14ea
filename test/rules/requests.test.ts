import {parseRequest} from '@turnout/contract';
import {verdictOf} from './support/scenes';

const id = '0b9f6f0e-5d0c-4c57-9d0a-3f1f4f7c2a11';
const account = {email: 'ana.k@example.org', password: 'correct horse'};
const draft = {
  venueId: id,
  title: 'Futsal',
  category: 'play',
  start: '2027-03-09T18:00:45.5-06:00',
  durationMin: 60,
};
const view = {south: '41', north: '42', west: '179', east: '-179'};
const valid = {
  signUp: ['body', account],
  createEvent: ['body', draft],
  updateMe: ['body', {}],
  invite: ['body', {userIds: [id]}],
  checkIn: ['body', {lat: 0, lng: 0, accuracy: 5}],
  getMap: ['query', view],
  listNotifications: ['query', {}],
  listActiveWeeks: ['query', {}],
};

function parse(name, changes = {}) {
  const [part, fields] = valid[name];
  const request = {params: {id}, [part]: {...fields, ...changes}};
  return parseRequest(name, request)[part];
}

test.each([
  [
    'signUp',
    'email',
    ["o'k@example.org", 'a+b@example.org'],
    ['ana', 'a b@example.org', 'a@example.org\nBcc: b@example.org'],
  ],
  [
    'signUp',
    'password',
    [' '.repeat(8), '🏑'.repeat(128)],
    ['🏑'.repeat(7), 'a'.repeat(129)],
  ],
  ['updateMe', 'avatarId', [0, 23], [-1, 24, 1.5, '5']],
  ['updateMe', 'displayName', ['Al', '龙'.repeat(30)], ['A', '龙'.repeat(31)]],
  ['updateMe', 'homePostalCode', ['', null, '60622'], [60622]],
  ['createEvent', 'title', ['5v5', '🏑'.repeat(60)], [' ab ', 'a'.repeat(61)]],
  ['createEvent', 'description', ['', '🏑'.repeat(500)], ['a'.repeat(501)]],
  ['createEvent', 'durationMin', [15, 240], [14, 241, 60.5, null]],
  ['createEvent', 'capacity', [2, 50, null], [0, 1, 51, '4']],
  ['createEvent', 'repeatWeeks', [2, 12, null], [1, 13]],
  [
    'createEvent',
    'start',
    ['2028-02-29T00:00:00Z'],
    ['2027-02-29T00:00:00Z', '2027-03-09T18:00:00', '0000-01-01T00:00:00Z', 0],
  ],
  ['invite', 'userIds', [Array(50).fill(id)], [[], Array(51).fill(id), ['1']]],
  ['checkIn', 'lat', [-90, 90], [90.1, NaN, '41']],
  ['checkIn', 'accuracy', [0, 5000], [-1, Infinity, undefined]],
  ['getMap', 'south', ['-90', ' 42 '], ['', '42.1', 'NaN', ['1', '2']]],
  ['getMap', 'categories', ['', 'play, volunteer', ['play']], ['chess']],
  ['listNotifications', 'limit', ['1', '100'], ['0', '101', '1.5', '']],
  ['listActiveWeeks', 'timeZone', ['UTC', 'Asia/Kolkata'], ['', 'Mars/Base']],
])('%s checks its %s', (name, field, good, bad) => {
  for (const value of good) {
    expect(verdictOf(() => parse(name, {[field]: value}))).toBe('ok');
  }
  for (const value of bad) {
    expect(() => parse(name, {[field]: value})).toThrow(
      expect.objectContaining({
        status: 422,
        fields: {[field]: expect.stringContaining(' ')},
      }),
    );
  }
});

test('Ana.K@Example.org and "ana.k@example.org " are one address', () => {
  for (const email of ['Ana.K@Example.org', 'ana.k@example.org ']) {
    expect(parse('signUp', {email})).toEqual(account);
  }
});

test('a password keeps its spaces and case, and accents match however typed', () => {
  const body = {...account, password: ' Cafe\u0301 Noir '};
  for (const name of ['signUp', 'signIn']) {
    expect(parseRequest(name, {body}).body.password).toBe(' Café Noir ');
  }
});

test('a draft gets its defaults and a start on the minute', () => {
  expect(parse('createEvent', {venueId: id.toUpperCase()})).toEqual({
    ...draft,
    start: '2027-03-10T00:00:00.000Z',
    capacity: null,
    description: '',
    inviteOnly: false,
    hostClubId: null,
    repeatWeeks: null,
    hostPlays: true,
  });
});

test('a change holds only the fields sent that may change', () => {
  const body = {title: 'Renamed', venueId: id, registeredCount: 0};
  expect(parseRequest('editEvent', {params: {id}, body}).body).toStrictEqual({
    title: 'Renamed',
    scope: 'this',
  });
  expect(parse('updateMe', {playPoints: 9000, level: 9})).toStrictEqual({});
});

test('a malformed id in a path names nothing', () => {
  const request = {params: {id: `${id}0`}};
  expect(verdictOf(() => parseRequest('getEvent', request))).toBe('not_found');
});
