import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {homeGame, inTurn, publish, titles} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function clubs(town: Town) {
  test('clubs come nearest first, each with its next event', async () => {
    const far = await town.addClub({lat: 60.3, lng: 25});
    const near = await town.addClub({lat: 60.2, lng: 25});
    const manager = await town.addManager(near);
    await publish(manager, near, {title: 'Later', start: at('20:00')});
    await publish(manager, near, {title: 'Sooner'});
    await manager.on(
      await publish(manager, near, {start: at('14:00')}),
      'cancelEvent',
    );

    const listed = await manager.list('listClubs', {
      query: {lat: 60.17, lng: 24.94},
    });

    expect(listed.slice(0, 2)).toMatchObject([
      {id: near.id, managing: true, nextEvent: {title: 'Sooner'}},
      {id: far.id, managing: false, nextEvent: null},
    ]);
    const {events, venues} = await manager.on(near, 'getClub');
    expect(titles(events)).toEqual(['Sooner', 'Later']);
    expect(venues).toMatchObject([{id: near.ground.id}]);
  });

  test('following twice counts once, and can be undone', async () => {
    const ana = await town.signUp('Ana');
    const club = await town.addClub();

    await inTurn([ana, ana], club, 'followClub');
    expect(await ana.on(club, 'getClub')).toMatchObject({
      following: true,
      followerCount: 1,
    });
    await ana.on(club, 'unfollowClub');
    expect(await ana.on(club, 'getClub')).toMatchObject({
      following: false,
      followerCount: 0,
    });
  });

  test('a manager publishes at the club’s venue, whatever allowsUserEvents says', async () => {
    const {event} = await homeGame(town);

    expect(event).toMatchObject({
      venue: {allowsUserEvents: false},
      hostClubName: 'Lakeside FC',
      hostUser: null,
      registeredCount: 0,
    });
  });

  test('only its managers publish for a club, only at its venues, and openly', async () => {
    const [club, rival] = [await town.addClub(), await town.addClub()];
    const manager = await town.addManager(club);
    const attempt = (host, draft?) => outcome(publish(manager, host, draft));

    expect(await attempt(rival)).toBe('403 not_club_manager');
    expect(await attempt(club, {venueId: rival.ground.id})).toBe(
      '403 not_club_venue',
    );
    expect(await attempt(club, {inviteOnly: true})).toBe(
      '422 club_event_private',
    );
  });

  test('any current manager may edit or cancel; a former one may not', async () => {
    const {club, manager: author, event} = await homeGame(town);
    const successor = await town.addManager(club);
    await town.backend.remove('clubManagers', {userId: author.id});
    const edit = (person, body) => outcome(person.on(event, 'editEvent', body));

    expect(await edit(author, {title: 'Derby'})).toBe('403 not_organizer');
    expect(await outcome(author.on(event, 'cancelEvent'))).toBe(
      '403 not_organizer',
    );
    expect(await edit(successor, {category: 'volunteer'})).toBe('ok');
    expect(await edit(successor, {inviteOnly: true})).toBe(
      '422 club_event_private',
    );
    expect(await outcome(successor.on(event, 'cancelEvent'))).toBe('ok');
  });

  test.each([
    ['a home game', null, 1],
    ['a weekly series', 6, 6],
  ])(
    '%s sends each follower one notice, and the author none',
    async (_, repeatWeeks, dates) => {
      const club = await town.addClub();
      const manager = await town.addManager(club);
      const [fan, formerFan] = await town.crowd(2);
      await inTurn([manager, fan, formerFan], club, 'followClub');
      await formerFan.on(club, 'unfollowClub');

      const event = await publish(manager, club, {repeatWeeks});
      await town.backend.runDueWork();

      expect(await fan.notifications()).toMatchObject([
        {
          type: 'club_event',
          targetId: event.id,
          clubName: 'Lakeside FC',
          dates,
        },
      ]);
      expect(await manager.notifications()).toEqual([]);
      expect(await formerFan.notifications()).toEqual([]);
    },
  );
}
