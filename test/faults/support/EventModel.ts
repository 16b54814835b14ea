const minute = 60_000;

/**
 * One event by the rules, written apart from the product. Each act says whether
 * it is allowed. People are `{play, influence, seatsGiven}` tallies, and times
 * are milliseconds.
 */
export class EventModel {
  status = 'scheduled';
  /** For each person with a seat: `{state, since}`. */
  seats = new Map();
  queue = [];
  private hostIsPaid = false;

  constructor(fields) {
    Object.assign(this, fields);
    this.seats.set(this.host, {state: 'registered'});
  }

  get end() {
    return this.start + this.durationMin * minute;
  }

  get isFull() {
    return this.seats.size === this.capacity;
  }

  get isOn() {
    return this.status === 'scheduled';
  }

  isUpcoming(now) {
    return this.isOn && now < this.start;
  }

  overlaps({start, durationMin}) {
    return start < this.end && this.start < start + durationMin * minute;
  }

  stateOf(person) {
    return this.seats.get(person)?.state;
  }

  register(person) {
    if (this.isOn && !this.isFull && !this.seats.has(person)) {
      this.leaveWaitingList(person);
      this.seats.set(person, {state: 'registered'});
    }
    return this.isOn && this.seats.has(person);
  }

  unregister(person, now) {
    if (this.isUpcoming(now)) {
      this.seats.delete(person);
    }
    return !this.seats.has(person);
  }

  joinWaitingList(person, now) {
    const may = this.isUpcoming(now) && this.isFull && !this.seats.has(person);
    if (may && !this.queue.includes(person)) {
      this.queue.push(person);
    }
    return may;
  }

  leaveWaitingList(person) {
    this.queue = this.queue.filter(other => other !== person);
    return true;
  }

  checkIn(person, now, others) {
    const seat = this.seats.get(person);
    const isElsewhere = others.some(
      other => other.stateOf(person) === 'checked_in' && other.overlaps(this),
    );
    const isOpen = this.isOn && now >= this.start - 15 * minute;
    if (!isOpen || !seat || seat.state === 'completed' || isElsewhere) {
      return false;
    }
    this.seats.set(person, {state: 'checked_in', since: seat.since ?? now});
    return true;
  }

  checkOut(person, now) {
    const {state, since} = this.seats.get(person) ?? {};
    if (state === 'checked_in' && now < this.start) {
      this.seats.set(person, {state: 'registered'});
    } else if (state === 'checked_in') {
      this.seats.set(person, {state: 'completed', since});
      person.play += Math.floor((now - Math.max(since, this.start)) / minute);
      this.payHost();
    }
    return since !== undefined;
  }

  cancelEvent(person, now) {
    const may = person === this.host && this.isUpcoming(now);
    if (may) {
      this.seats.forEach((_, holder) => this.checkOut(holder, now));
      this.status = 'cancelled';
    }
    return may;
  }

  /** What happens by itself: free seats are passed on, and the end comes. */
  settle(now) {
    while (this.isUpcoming(now) && !this.isFull && this.queue.length > 0) {
      this.queue[0].seatsGiven += 1;
      this.register(this.queue[0]);
    }
    if (this.isOn && now >= this.end) {
      for (const person of this.seats.keys()) {
        if (!this.checkOut(person, this.end)) {
          this.seats.delete(person);
        }
      }
      this.queue = [];
      this.status = 'finished';
    }
  }

  private payHost() {
    const others = [...this.seats.keys()].filter(
      person => person !== this.host && this.stateOf(person) === 'completed',
    );
    if (others.length >= 2 && !this.hostIsPaid) {
      this.host.influence += this.durationMin;
      this.hostIsPaid = true;
    }
  }
}
