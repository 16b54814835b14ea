import {Caller} from './Caller';
import {at, fixNear} from './chicago';

/** A signed-in user, with the acts that most tests need. */
export class Person extends Caller {
  readonly id: string;
  readonly email: string;
  readonly displayName: string;

  constructor(api, {id, token, email, displayName}) {
    super(api, token);
    this.id = id;
    this.email = email;
    this.displayName = displayName;
  }

  /** Creates an event: by default an hour of play at 18:00 today. */
  host(venue, draft = {}, options = {}) {
    const body = {
      venueId: venue.id,
      title: 'Pickup floorball',
      category: 'play',
      start: at('18:00'),
      durationMin: 60,
      ...draft,
    };
    return this.call('createEvent', {body}, options);
  }

  checkIn(event, metresAway = 0) {
    return this.on(event, 'checkIn', fixNear(event.venue, metresAway));
  }

  /** Resolves to the result for each person, such as `invited`. */
  async invite(event, people, scope?) {
    const userIds = people.map(person => person.id);
    const {items} = await this.on(event, 'invite', {userIds, scope});
    return items.map(item => item.result);
  }

  async invitationTo(event) {
    return (await this.on(event, 'getEvent')).myInvitation;
  }

  async stateAt(event) {
    return (await this.on(event, 'getEvent')).myRegistration?.state ?? null;
  }

  /** Newest first; of one type, if given. */
  async notifications(type?) {
    const all = await this.list('listNotifications');
    return all.filter(item => !type || item.type === type);
  }
}
