import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {homeGame, hostedGame, playThrough, search} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function findingPeople(town: Town) {
  test.each([
    ['Zoë Åkerman', ['zo', 'ZOE', ' zoe   aker ', 'åk', 'kerm', 'Zoe\u0308']],
    ['Jose Nunez', ['José', 'núñez']],
    ['Ярослава', ['яр', 'СЛАВ']],
    ['Οδυσσέας', ['ΟΔΥΣ', 'οδυσσεας']],
    ['王小明', ['王小', '小明']],
    ['Sean O’Neil', ["o'neil"]],
    ['100% Uwe_K', ['0% u', 'e_k']],
  ])('%s is found by %j', async (name, queries) => {
    const [seeker] = await town.signUpAll('Seeker', name);

    for (const query of queries) {
      expect([query, await search(seeker, query)]).toEqual([query, [name]]);
    }
  });

  test('search starts at 2 characters, takes no wildcard and leaves oneself out', async () => {
    const xavier = await town.signUp('Xavier');

    expect(await outcome(search(xavier, ' x '))).toBe('422 invalid_input');
    for (const query of ['%%', '___', '\\\\', 'xavier']) {
      expect(await search(xavier, query)).toEqual([]);
    }
  });

  test('avatar, level and games together tell namesakes apart; e-mail and home stay private', async () => {
    const stranger = await town.signUp('Quinn', {
      avatarId: 3,
      homePostalCode: '60622',
    });
    const teammate = await town.signUp('Quinn', {avatarId: 9});
    await town.givePoints(stranger, 'play', 250);
    const {host, event} = await hostedGame(town, {}, [teammate]);
    await playThrough(town, event, [host, teammate]);

    const quinn = {displayName: 'Quinn', standing: null};
    expect(await host.list('searchPeople', {query: {q: 'quinn'}})).toEqual([
      {...quinn, id: teammate.id, avatarId: 9, level: 1, gamesTogether: 1},
      {...quinn, id: stranger.id, avatarId: 3, level: 2, gamesTogether: 0},
    ]);
    expect(await search(host, stranger.email)).toEqual([]);
  });

  test('people one has played with come most games first, without no-shows or fellow spectators', async () => {
    const [regular, once, absent, spectator] = await town.crowd(4);
    const {host, event} = await hostedGame(town, {start: at('13:00')}, [
      once,
      regular,
      absent,
    ]);
    await playThrough(town, event, [host, once, regular]);
    const second = await hostedGame(town, {start: at('15:00')}, [
      host,
      regular,
    ]);
    await playThrough(town, second.event, [host, regular]);
    const match = await homeGame(town, {}, [host, spectator]);
    await playThrough(town, match.event, [host, spectator]);

    const next = await host.host(event.venue, {start: at('21:00')});
    await regular.on(next, 'register');
    await host.invite(next, [once]);

    expect(
      await host.list('listTeammates', {query: {eventId: next.id}}),
    ).toMatchObject([
      {id: regular.id, gamesTogether: 2, standing: 'going'},
      {id: once.id, gamesTogether: 1, standing: 'invited'},
    ]);
  });

  test('Play again with five earlier players → five pending, only the host registered', async () => {
    const five = await town.crowd(5);
    const {host, venue, event} = await hostedGame(town, {}, five);
    await playThrough(town, event, [host, ...five]);

    const [game] = await host.list('listPastGames');
    const again = await host.host(venue, {start: at('18:00', '2027-03-08')});
    await host.invite(again, game.players);

    expect((await host.on(again, 'listAnswers')).items).toMatchObject(
      five.map(({id}) => ({toUserId: id, state: 'pending'})),
    );
    expect((await host.on(again, 'getEvent')).attendees).toMatchObject([
      {id: host.id},
    ]);
  });
}
