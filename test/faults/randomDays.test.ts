import {password} from '../support/Backend';
import {outcome} from '../support/Caller';
import {fixNear} from '../support/chicago';
import {expectInvariants} from './support/invariants';
import {acts, rollDice, stepFrom} from './support/randomSteps';
import {describeStored, TownModel} from './support/TownModel';
import {townOnTwoServers} from './support/twoServers';

const town = townOnTwoServers();
let model;
let venues;

/** Ten minutes short of a level or of a trophy, by turns. */
async function addPlayer(index) {
  const person = await town.signUp('Player');
  const play = index % 2 ? 240 : 990;
  await town.givePoints(person, 'play', play);
  // Those points came with no notices, which the invariants would miss.
  await town.backend.query(
    `insert into notifications (user_id, batch_id, target_id, notice, created_at)
    select user_id, gen_random_uuid(), level, '{"type": "level_up"}', now()
    from earned_rewards where user_id = $1`,
    [person.id],
  );
  return Object.assign(person, {play, influence: 0, seatsGiven: 0});
}

beforeEach(async () => {
  const people = await Promise.all(
    Array.from({length: 7}, (_, i) => addPlayer(i)),
  );
  model = new TownModel(people, town.backend.clock.now().getTime());
  venues = [await town.addVenue(), await town.addVenue()];
});

async function send({act, person, event, fields}) {
  const body = {...fields, start: fields?.start && new Date(fields.start)};
  if (act === 'moveClock') {
    await town.moveTo(new Date(fields.to));
  } else if (act === 'createEvent') {
    fields.id = (await person.host({id: fields.venueId}, body)).id;
  } else if (act === 'deleteMe') {
    await person.call(act, {body: {password}});
    const index = model.people.indexOf(person);
    model.people[index] = await addPlayer(index);
  } else {
    await person.on(event, act, act === 'checkIn' ? fixNear(venues[0]) : body);
  }
}

test('300 random steps go as a simple model says, and keep the invariants', async () => {
  const seen = new Set();

  for (const [index, roll] of rollDice(3, 300).entries()) {
    const step = stepFrom(roll, model, venues);
    const ending = await outcome(send(step));
    const allowed = model.take(step);

    const label = `step ${index}: ${step.act} → ${ending}`;
    expect(label).toMatch(allowed ? /→ ok/ : /→ 40[39]/);
    const stored = await describeStored(town.backend, model);
    expect({label, ...stored}).toEqual({label, ...model.describe()});
    await expectInvariants(town.backend);

    seen.add(allowed ? step.act : ending.slice(4));
    for (const tally of ['influence', 'seatsGiven']) {
      seen.add(model.people.some(person => person[tally]) && tally);
    }
  }

  // A run that met none of these would prove little.
  const wanted = [
    ...acts,
    'influence',
    'seatsGiven',
    'event_full',
    'event_started',
    'overlap',
    'checked_in_elsewhere',
    'schedule_frozen',
    'capacity_below_head_count',
  ];
  expect(wanted.filter(one => !seen.has(one))).toEqual([]);
});

test('random steps taken ten at once keep the invariants, and none fails', async () => {
  const rolls = rollDice(2, 250);

  while (rolls.length > 0) {
    const steps = rolls
      .splice(0, 10)
      .map(roll => stepFrom(roll, model, venues));
    const endings = await Promise.all(steps.map(step => outcome(send(step))));

    expect(endings.filter(ending => !/^(ok|4)/.test(ending))).toEqual([]);
    await expectInvariants(town.backend);
    // Their order is unknown, so here the model only guides the next choices.
    steps
      .filter((_, i) => endings[i] === 'ok')
      .forEach(step => model.take(step));
  }

  expect(town.backend.logs()).not.toContain('failed');
});
