import {endpointNames, endpoints, problems} from '@turnout/contract';
import {outcome} from '../support/Caller';
import {at} from '../support/chicago';
import {secretTitle, setScene} from './support/endpointScene';
import {guards} from './support/guards';
import {sendRaw, spoiledRequests} from './support/rawRequests';
import {townOnTwoServers} from './support/twoServers';
import {validRequest} from './support/validRequest';

const town = townOnTwoServers();
let sceneForReads;

// A variant of these that succeeds would have the rest refused early.
const worksOnce = ['createEvent', 'cancelEvent', 'deleteMe', 'signOut'];

const forgetAttempts = () => town.backend.query('delete from attempts');

const isClear = ({status, answer}) =>
  status < 400 ||
  (status < 500 && problems[JSON.parse(answer).code]?.status === status);

async function prepare(name) {
  await forgetAttempts();
  const scene = await (endpoints[name].method === 'GET'
    ? (sceneForReads ??= setScene(town))
    : setScene(town));
  return {scene, input: await validRequest(name, scene, town.backend)};
}

test('every endpoint says how it is guarded, and only those meant to be are public', () => {
  const namesOf = list => list.map(({name}) => name).sort();
  expect(namesOf(guards)).toEqual([...endpointNames].sort());
  expect(namesOf(guards.filter(({by}) => by === 'visitor'))).toEqual(
    endpointNames.filter(name => endpoints[name].public).sort(),
  );
});

describe.each(guards)('$name', ({name, by, refuses}) => {
  test(`serves the ${by} and refuses those it must`, async () => {
    const {scene, input} = await prepare(name);

    for (const token of by === 'visitor' ? [] : [null, 'not-a-token']) {
      const call = town.caller(token).call(name, input);
      expect(await outcome(call)).toBe('401 signed_out');
    }
    const refusals = {};
    for (const role of Object.keys(refuses)) {
      refusals[role] = await outcome(scene[role].call(name, input));
    }
    expect(refusals).toEqual(refuses);

    const answer = JSON.stringify((await scene[by].call(name, input)) ?? '');
    expect(answer).not.toContain(scene.host.email);
    if (by === 'stranger') {
      expect(answer).not.toContain(secretTitle);
      expect(answer).not.toContain(scene.notification.id);
    }
  });

  test('answers bad input with a clear refusal, never a 5xx', async () => {
    async function spoilAfresh() {
      const {scene, input} = await prepare(name);
      return spoiledRequests(name, input, scene[by].token);
    }

    const unclear = [];
    let requests = await spoilAfresh();
    for (const index of requests.keys()) {
      const request = requests[index];
      const response = await sendRaw(town.backend.nextServer().url, request);
      if (!isClear(response)) {
        unclear.push({request, response});
      } else if (response.status === 429) {
        await forgetAttempts();
      } else if (response.status < 400 && worksOnce.includes(name)) {
        requests = await spoilAfresh();
      }
    }

    expect(unclear).toEqual([]);
  });
});

test('a club’s events are its own managers’ alone', async () => {
  const [club, rivals] = [await town.addClub(), await town.addClub()];
  const manager = await town.addManager(club);
  const rival = await town.addManager(rivals);
  const fan = await town.signUp('Fan');
  const event = await manager.host(club.ground, {hostClubId: club.id});
  const before = await fan.on(event, 'register');
  const publishFor = ({id}) =>
    outcome(rival.host(club.ground, {hostClubId: id, start: at('20:00')}));

  expect(await publishFor(club)).toBe('403 not_club_manager');
  expect(await publishFor(rivals)).toBe('403 not_club_venue');

  const scene = {...(await setScene(town)), event, guest: fan};
  const openToAll = ['invite', 'createLink'];
  for (const {name, refuses} of guards) {
    if (refuses.guest === '403 not_organizer' && !openToAll.includes(name)) {
      const call = rival.call(name, await validRequest(name, scene));
      expect([name, await outcome(call)]).toEqual([name, refuses.guest]);
    }
  }
  const waiting = {params: {id: event.id}, query: {list: 'waiting'}};
  expect(await outcome(rival.call('listAttendees', waiting))).toBe(
    '403 not_organizer',
  );
  expect(await fan.on(event, 'getEvent')).toEqual(before);
});
