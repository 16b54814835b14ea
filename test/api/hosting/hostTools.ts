import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {answer, hostedGame, openLink, remove} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function hostTools(town: Town) {
  /** Ana is registered; Ben is not. */
  async function gameWithAna() {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    return {ana, ben, ...(await hostedGame(town, {}, [ana]))};
  }

  test('they are the host’s alone', async () => {
    const {ana, host, event} = await gameWithAna();

    for (const act of [
      () => ana.on(event, 'editEvent', {title: 'Mine now'}),
      () => ana.on(event, 'announce', {text: 'Hello'}),
      () => ana.on(event, 'cancelEvent'),
      () => remove(ana, event, host),
    ]) {
      expect(await outcome(act())).toBe('403 not_organizer');
    }
  });

  test('an announcement reaches those going or invited, and no passer-by', async () => {
    const {ana, ben, host, event} = await gameWithAna();
    const passerBy = await town.signUp('Cam');
    await host.invite(event, [ben]);
    const message = {text: 'Bring a white shirt'};

    await host.on(event, 'announce', message);

    for (const person of [ana, ben]) {
      expect(await person.notifications('announcement')).toMatchObject([
        message,
      ]);
      expect((await person.on(event, 'getEvent')).announcements).toMatchObject([
        message,
      ]);
    }
    expect((await passerBy.on(event, 'getEvent')).announcements).toEqual([]);
  });

  test('announcements are short, and at most 20', async () => {
    const {host, event} = await hostedGame(town);
    const announce = text => outcome(host.on(event, 'announce', {text}));

    expect(await announce(' ')).toBe('422 invalid_input');
    expect(await announce('a'.repeat(281))).toBe('422 invalid_input');
    for (let sent = 0; sent < 20; sent += 1) {
      expect(await announce('a'.repeat(280))).toBe('ok');
    }
    expect(await announce('One more')).toBe('429 too_many_announcements');
  });

  test('someone removed is told, and can rejoin only when the host invites them again by name', async () => {
    const {ana, ben, host, event} = await gameWithAna();
    const link = await host.on(event, 'createLink');

    expect((await remove(host, event, ana)).registeredCount).toBe(1);

    expect(await ana.notifications()).toMatchObject([{type: 'removed'}]);
    expect(await ben.invite(event, [ana])).toEqual(['unavailable']);
    expect(await outcome(openLink(ana, link))).toBe('403 removed_from_event');
    await ana.on(event, 'unregister');
    expect(await outcome(ana.on(event, 'joinWaitingList'))).toBe(
      '403 removed_from_event',
    );
    expect(await outcome(ana.on(event, 'register'))).toBe(
      '403 removed_from_event',
    );
    await host.invite(event, [ana]);
    expect(await outcome(answer(ana, event, 'accept'))).toBe('ok');
  });

  test('the invitation that someone came by does not let them back', async () => {
    const {ben, host, event} = await gameWithAna();
    await host.invite(event, [ben]);
    const invitation = await answer(ben, event, 'accept');

    await remove(host, event, ben);

    expect(await outcome(ben.on(invitation, 'acceptInvitation'))).toBe(
      '404 not_found',
    );
  });

  test('only another attendee who has not checked in can be removed', async () => {
    const {ana, ben, host, event} = await gameWithAna();
    await town.moveTo(at('17:50'));
    await ana.checkIn(event);

    expect(await outcome(remove(host, event, ana))).toBe(
      '409 attendee_checked_in',
    );
    expect(await outcome(remove(host, event, ben))).toBe('404 not_found');
    expect(await outcome(remove(host, event, host))).toBe('422 not_yourself');
  });

  test('cancelling tells registrants and invitees the reason', async () => {
    const {ana, ben, host, event} = await gameWithAna();
    await host.invite(event, [ben]);

    const cancelled = await host.on(event, 'cancelEvent', {
      reason: 'Ice on the court',
    });

    expect(cancelled).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Ice on the court',
    });
    for (const person of [ana, ben]) {
      expect(await person.notifications('event_changed')).toMatchObject([
        {change: 'cancelled', reason: 'Ice on the court', actor: {id: host.id}},
      ]);
    }
    expect(await ben.list('listMyInvitations')).toEqual([]);
    expect(await outcome(ben.on(event, 'register'))).toBe(
      '409 event_cancelled',
    );
  });

  test('cancelling voids early check-ins and frees the slot', async () => {
    const {ana, ben, host, venue, event} = await gameWithAna();
    await town.moveTo(at('17:50'));
    await ana.checkIn(event);

    await host.on(event, 'cancelEvent');

    expect(await outcome(ben.host(venue))).toBe('ok');
    await town.moveTo(at('19:00'));
    expect(await ana.on(event, 'getEvent')).toMatchObject({
      status: 'cancelled',
      myRegistration: {checkInAt: null},
      myPoints: [],
    });
  });

  test('an event that has started cannot be cancelled', async () => {
    const {host, event} = await hostedGame(town, {start: at('12:00')});
    expect(await outcome(host.on(event, 'cancelEvent'))).toBe(
      '409 event_started',
    );
  });
}
