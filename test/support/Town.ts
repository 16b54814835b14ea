import {advance, endOf} from '@turnout/contract';
import {subDays} from 'date-fns/subDays';
import type {Backend} from './Backend';
import {Caller} from './Caller';
import {at, timeZone, wickerPark} from './chicago';
import {Person} from './Person';

let serial = 0;

/** Sets a test's scene on any backend: people, places, the past and the time. */
export class Town {
  constructor(public backend: Backend) {}

  /** Someone with no account or, given a token, another device of a user. */
  caller(token?) {
    return new Caller(this.backend.api, token);
  }

  /** `columns` are those of the users table, such as `emailConfirmed`. */
  async signUp(displayName, columns = {}) {
    const email = `person${++serial}@example.org`;
    const user = {email, displayName, ...columns};
    const session = await this.backend.addAccount(user);
    return new Person(this.backend.api, {...user, ...session});
  }

  signUpAll(...names) {
    return Promise.all(names.map(name => this.signUp(name)));
  }

  crowd(size) {
    const names = Array.from({length: size}, (_, i) => `Player ${i + 1}`);
    return this.signUpAll(...names);
  }

  /** Open for hosting and in Chicago, unless `columns` say otherwise. */
  addVenue(columns = {}) {
    return this.backend.insert('venues', {
      name: 'Wicker Park Court',
      type: 'street_pitch',
      ...wickerPark,
      addressText: '1425 N Damen Ave',
      allowsUserEvents: true,
      timeZone,
      ...columns,
    });
  }

  /** A club with a restricted `ground` of its own. */
  async addClub(columns = {}) {
    const place = {lat: 41.92, lng: -87.65};
    const row = {name: 'Lakeside FC', ...place, ...columns};
    const club = await this.backend.insert('clubs', row);
    const ground = await this.addVenue({
      name: `${club.name} Ground`,
      type: 'club_ground',
      lat: club.lat,
      lng: club.lng,
      allowsUserEvents: false,
      clubId: club.id,
    });
    return {...club, ground};
  }

  async addManager(club, displayName = 'Morgan') {
    const manager = await this.signUp(displayName);
    const row = {clubId: club.id, userId: manager.id};
    await this.backend.insert('clubManagers', row);
    return manager;
  }

  /** Replaces the reward catalog, for every test on this backend. */
  async setRewards(catalog) {
    await this.backend.remove('rewards', {});
    for (const reward of catalog) {
      await this.backend.insert('rewards', reward);
    }
  }

  /** Past events worth `amount` of a kind, with the levels and trophies due. */
  async givePoints({id: userId}, kind, amount) {
    const {backend} = this;
    const venue = await this.addVenue({name: 'Old Field', lat: 41, lng: -88});
    for (let day = 1, left = amount; left > 0; day += 1, left -= 240) {
      const start = subDays(at('10:00'), day);
      const entry = {userId, kind, amount: Math.min(left, 240)};
      await this.addPaidEvent(venue, start, entry);
    }

    const [user] = await backend.select('users', {id: userId});
    const {score, newLevels, newTrophies} = advance(user, [{kind, amount}]);
    await backend.update('users', {id: userId}, score);
    for (const level of newLevels) {
      await backend.insert('earnedRewards', {userId, level});
    }
    for (const trophy of newTrophies) {
      const earnedAt = backend.clock.now();
      await backend.insert('trophies', {...trophy, userId, earnedAt});
    }
  }

  /** Moves the clock, then does the work that has come due. */
  async moveTo(instant) {
    this.backend.clock.set(instant, true);
    await this.backend.runDueWork();
  }

  async latestResetCode({email}) {
    const mails = await this.backend.mailTo(email);
    const reset = mails.findLast(({subject}) => /reset/i.test(subject));
    return reset?.text.match(/\b\d{3} ?\d{3}\b/)[0].replace(' ', '');
  }

  private async addPaidEvent(venue, start, {userId, kind, amount}) {
    const hosted = kind === 'influence';
    const event = await this.backend.insert('events', {
      venueId: venue.id,
      hostUserId: hosted ? userId : null,
      title: 'An earlier game',
      category: kind === 'support' ? 'home_game' : 'play',
      start,
      durationMin: Math.max(amount, 15),
      registeredCount: hosted ? 0 : 1,
      status: 'finished',
    });
    const part = {eventId: event.id, userId};
    const entry = {...part, kind, amount, createdAt: endOf(event)};
    await this.backend.insert('pointEntries', entry);
    if (!hosted) {
      await this.backend.insert('registrations', {
        ...part,
        state: 'completed',
        checkInAt: start,
        checkOutAt: endOf({start, durationMin: amount}),
        minutes: amount,
      });
    }
  }
}

/** One backend for the enclosing file or `describe`. Each test starts at noon. */
export function townOn(openBackend: () => Promise<Backend>): Town {
  const town = new Town(undefined);
  beforeAll(async () => {
    town.backend = await openBackend();
  });
  beforeEach(() => town.backend.clock.set(at('12:00'), true));
  afterAll(() => town.backend.close());
  return town;
}
