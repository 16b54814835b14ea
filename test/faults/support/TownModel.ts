import {EventModel} from './EventModel';

/** The acts that reach beyond one event, and the state to compare. */
export class TownModel {
  events = [];

  constructor(
    readonly people,
    public now,
  ) {}

  /** Takes a step, and says whether the rules allow it. */
  take({act, person, event, fields}) {
    const others = this.events.filter(other => other !== event);
    const allowed = this[act]
      ? this[act](person, fields, event)
      : event[act](person, this.now, others);
    this.events.forEach(one => one.settle(this.now));
    return allowed;
  }

  createEvent(host, fields) {
    const isFree = this.isFree(fields);
    if (isFree) {
      this.events.push(new EventModel({...fields, host}));
    }
    return isFree;
  }

  editEvent(person, changes, event) {
    const after = {...event, ...changes};
    const isMoved =
      after.start !== event.start || after.durationMin !== event.durationMin;
    const isFrozen =
      !event.isUpcoming(this.now) ||
      [...event.seats.values()].some(({since}) => since);
    const fits =
      (after.capacity ?? Infinity) >= event.seats.size && this.isFree(after);
    const may =
      person === event.host && event.isOn && fits && !(isMoved && isFrozen);
    if (may) {
      Object.assign(event, changes);
    }
    return may;
  }

  deleteMe(person) {
    for (const event of this.events) {
      event.cancelEvent(person, this.now);
      event.leaveWaitingList(person);
      event.seats.delete(person);
    }
    return true;
  }

  moveClock(_person, {to}) {
    this.now = to;
    return true;
  }

  describe() {
    return {
      people: this.people.map(({id, play, influence, seatsGiven}) => ({
        id,
        play,
        influence,
        seatsGiven,
      })),
      events: this.events.map(({id, status, seats, queue}) => ({
        id,
        status,
        seats: [...seats].map(([person, {state}]) => `${person.id} ${state}`),
        queue: queue.map(person => person.id),
      })),
    };
  }

  private isFree(slot) {
    return !this.events.some(
      other =>
        other.id !== slot.id &&
        other.venueId === slot.venueId &&
        other.status !== 'cancelled' &&
        other.overlaps(slot),
    );
  }
}

/** The database's account of what `describe` covers. */
export async function describeStored({query}, {people, events}) {
  const inOrder = (select, rows) =>
    query(`${select} where id = any($1) order by array_position($1, id)`, [
      rows.map(({id}) => id),
    ]);
  return {
    people: await inOrder(
      `select id, play_points play, influence_points influence,
        (select count(*)::int from notifications
          where user_id = users.id and type = 'seat_given') "seatsGiven"
      from users`,
      people,
    ),
    events: await inOrder(
      `select id, status,
        array(select user_id || ' ' || state from registrations where event_id = events.id
          and state in ('registered', 'checked_in', 'completed') order by seq) seats,
        array(select user_id from registrations where event_id = events.id
          and state = 'waiting' order by seq) queue
      from events`,
      events,
    ),
  };
}
