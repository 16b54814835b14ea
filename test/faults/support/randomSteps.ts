import fc from 'fast-check';

const quarter = 15 * 60_000;

const weights = {
  createEvent: 3,
  register: 7,
  unregister: 3,
  joinWaitingList: 5,
  leaveWaitingList: 1,
  checkIn: 12,
  checkOut: 2,
  editEvent: 3,
  cancelEvent: 1,
  deleteMe: 1,
  moveClock: 4,
};

export const acts = Object.keys(weights);

const dice = fc.record({
  act: fc.constantFrom(...acts.flatMap(act => Array(weights[act]).fill(act))),
  who: fc.nat(),
  which: fc.nat(),
  /** Mostly the person and event suit the act, so that games get played. */
  isSensible: fc.nat(5).map(roll => roll > 0),
  quartersAhead: fc.nat(3),
  durationMin: fc.constantFrom(15, 30, 45),
  capacity: fc.constantFrom(2, 2, 3, 3, 4, null),
  edited: fc.constantFrom('start', 'durationMin', 'capacity', 'capacity'),
  seconds: fc.constantFrom(20, 40, 300, 600, 900),
});

export const rollDice = (seed, count) =>
  fc.sample(dice, {seed, numRuns: count, unbiased: true});

function suitableEvents(act, {events, now}) {
  const on = events.filter(event => event.isOn);
  const upcoming = on.filter(event => event.isUpcoming(now));
  const byAct = {
    joinWaitingList: upcoming.filter(event => event.isFull),
    unregister: upcoming.filter(event => event.queue.length > 0),
    checkIn: on.filter(event => event.start - quarter <= now),
  };
  return byAct[act] ?? on;
}

function suitablePeople(act, event, people) {
  const suits = {
    register: person => !event.stateOf(person),
    joinWaitingList: person => !event.stateOf(person),
    unregister: person => event.stateOf(person),
    leaveWaitingList: person => event.queue.includes(person),
    checkIn: person => event.stateOf(person) === 'registered',
    checkOut: person => event.stateOf(person) === 'checked_in',
    editEvent: person => person === event.host,
    cancelEvent: person => person === event.host,
  }[act];
  return suits ? people.filter(suits) : people;
}

/** Reads a roll of the dice as a step in the town as it stands. */
export function stepFrom(roll, model, venues) {
  const {events, people, now} = model;
  const act = events.some(event => event.isOn) ? roll.act : 'createEvent';
  function pick(index, suitable, any) {
    const choice = roll.isSensible && suitable.length > 0 ? suitable : any;
    return choice[index % choice.length];
  }
  const event = pick(roll.which, suitableEvents(act, model), events.slice(-6));
  const person = pick(roll.who, suitablePeople(act, event, people), people);

  const draft = {
    venueId: venues[roll.which % venues.length].id,
    start: (Math.ceil(now / quarter) + roll.quartersAhead) * quarter,
    durationMin: roll.durationMin,
    capacity: roll.capacity,
  };
  // The clock stops at each quarter hour, where windows open and close.
  const to = Math.min(
    now + roll.seconds * 1000,
    now - (now % quarter) + quarter,
  );
  const fields = {
    createEvent: draft,
    editEvent: {[roll.edited]: draft[roll.edited]},
    moveClock: {to},
  }[act];
  return {act, person, event, fields};
}
