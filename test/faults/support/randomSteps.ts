import fc from 'fast-check';

const quarter = 15 * 60_000;

const weights = {
  createEvent: 3,
  register: 8,
  unregister: 4,
  joinWaitingList: 6,
  leaveWaitingList: 1,
  checkIn: 10,
  checkOut: 2,
  editEvent: 4,
  cancelEvent: 1,
  deleteMe: 1,
  moveClock: 4,
};

export const acts = Object.keys(weights);

const dice = fc.record({
  what: fc.nat(),
  which: fc.nat(),
  /** Mostly the person and event suit the act, so that games get played. */
  isSensible: fc.nat(4).map(roll => roll > 0),
  quartersAhead: fc.nat(3),
  durationMin: fc.constantFrom(15, 30, 45),
  capacity: fc.constantFrom(2, 2, 3, 3, 4, null),
  edited: fc.constantFrom('start', 'durationMin', 'capacity', 'capacity'),
  seconds: fc.constantFrom(40, 300, 600, 900),
});

export const rollDice = (seed, count) =>
  fc.sample(dice, {seed, numRuns: count, unbiased: true});

function suits(act, {person, event}, now) {
  const state = event.stateOf(person);
  const isWaiting = event.queue.includes(person);
  const isContested = event.isUpcoming(now) && event.isFull;
  const byAct = {
    register: !state,
    joinWaitingList: !state && !isWaiting && isContested,
    unregister: Boolean(state) && event.queue.length > 0,
    leaveWaitingList: isWaiting,
    checkIn: state === 'registered' && event.start - quarter <= now,
    checkOut: state === 'checked_in',
    editEvent: person === event.host,
    cancelEvent: person === event.host,
  };
  return event.isOn && (byAct[act] ?? true);
}

function choose({what, which, isSensible}, {events, people, now}) {
  const pairs = events
    .slice(-8)
    .flatMap(event => people.map(person => ({person, event})));
  const pairsFor = act =>
    pairs.filter(pair => !isSensible || suits(act, pair, now));
  const possible = acts
    .filter(act => pairsFor(act).length > 0)
    .flatMap(act => Array(weights[act]).fill(act));
  const pick = (list, index) => list[index % list.length];

  const act = pick(possible, what);
  return act
    ? {act, ...pick(pairsFor(act), which)}
    : {act: 'createEvent', person: pick(people, which)};
}

/** Reads a roll of the dice as a step in the town as it stands. */
export function stepFrom(roll, model, venues) {
  const {now} = model;
  const {act, person, event} = choose(roll, model);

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
