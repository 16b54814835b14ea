import {endpoints} from '@turnout/contract';
import {password} from '../../support/Backend';
import {at, fixNear, timeZone} from '../../support/chicago';
import {eventually} from './eventually';

/** A good value for every field that any endpoint has, by the field's name. */
function goodValues(scene, {path}) {
  const {host, guest, stranger, venue, event} = scene;
  const named = {
    events: event,
    venues: venue,
    clubs: scene.club,
    users: host,
    invitations: scene.invitation,
    me: scene.notification,
  }[path.split('/')[1]];

  return {
    id: named?.id,
    eventId: event.id,
    venueId: venue.id,
    hostClubId: null,
    userId: guest.id,
    userIds: [stranger.id],
    code: scene.link.code,
    email: host.email,
    password,
    newPassword: 'another horse',
    displayName: 'Stanley',
    avatarId: 5,
    homePostalCode: '60622',
    eventMail: false,
    pushToken: 'device-1',
    level: 2,
    timeZone,
    south: 41,
    west: -88,
    north: 42,
    east: -87,
    categories: 'play',
    from: at('00:00'),
    to: at('23:00'),
    q: 'an',
    limit: 10,
    cursor: `1_${event.id}`,
    list: 'going',
    when: 'upcoming',
    state: 'pending',
    title: 'Futsal',
    description: 'Bring shoes',
    category: 'training',
    start: at('18:00'),
    durationMin: 90,
    capacity: 8,
    repeatWeeks: 2,
    inviteOnly: true,
    hostPlays: true,
    scope: 'following',
    replace: true,
    reason: 'other',
    note: 'A note',
    text: 'Court 2 today',
    ...fixNear(venue),
    ageMs: 0,
    mocked: false,
  };
}

/** What some endpoints need first. Each may yield values of its own. */
const preparations = {
  signUp: async ({host}) => ({email: `new.${host.email}`}),
  async resetPassword({host}, {inbox}) {
    await host.call('requestReset', {body: {email: host.email}});
    return eventually(() => {
      const {text} = inbox.mails.find(({to}) => to === host.email);
      return {code: text.match(/\b\d{3} ?\d{3}\b/)[0]};
    });
  },
  async checkOut({guest, event}) {
    await guest.checkIn(event);
  },
  async joinWaitingList({host, event}) {
    await host.on(event, 'editEvent', {capacity: 2});
  },
};

/** A request that succeeds in the scene, with every optional field filled in. */
export async function validRequest(name, scene, backend) {
  const endpoint = endpoints[name];
  const values = {
    ...goodValues(scene, endpoint),
    ...(await preparations[name]?.(scene, backend)),
  };

  const request = {};
  for (const part of ['params', 'query', 'body']) {
    for (const field of Object.keys(endpoint[part]?.shape ?? {})) {
      expect(values).toHaveProperty(field);
      request[part] = {...request[part], [field]: values[field]};
    }
  }
  return request;
}
