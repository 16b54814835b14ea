import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {answer, hostedGame} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function answers(town: Town) {
  /** The host has invited Ana, and not Ben. */
  async function invited(draft = {}) {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {host, event} = await hostedGame(town, draft);
    await host.invite(event, [ana]);
    return {ana, ben, host, event, invitation: await ana.invitationTo(event)};
  }

  test('Accept registers in one step, after the start too, and tells the sender once', async () => {
    const {ana, host, event, invitation} = await invited();
    await town.moveTo(at('18:59'));

    await ana.on(invitation, 'acceptInvitation');
    await ana.on(invitation, 'acceptInvitation');

    expect(await ana.stateAt(event)).toBe('registered');
    expect(await host.notifications('invite_accepted')).toMatchObject([
      {actor: {id: ana.id}},
    ]);
  });

  test.each(['acceptInvitation', 'declineInvitation'])(
    '%s marks the invitation read, and no other news of the event',
    async name => {
      const {ana, host, event, invitation} = await invited();
      await host.on(event, 'announce', {text: 'Bring a light shirt'});

      await ana.on(invitation, name);

      expect(await ana.list('listNotifications')).toMatchObject([
        {type: 'announcement', read: false},
        {type: 'invite', read: true},
      ]);
    },
  );

  test('registering directly accepts the invitation', async () => {
    const {ana, event} = await invited();

    expect((await ana.on(event, 'register')).myInvitation.state).toBe(
      'accepted',
    );
    expect(await ana.list('listMyInvitations')).toEqual([]);
  });

  test('an invitation holds no seat: on a full event it stays pending, and the waiting list answers it', async () => {
    const {ana, ben, event, invitation} = await invited({capacity: 2});
    await ben.on(event, 'register');

    expect(await outcome(ana.on(invitation, 'acceptInvitation'))).toBe(
      '409 event_full',
    );
    await ana.on(event, 'joinWaitingList');
    expect(await ana.list('listMyInvitations')).toMatchObject([
      {state: 'pending', waitingPlace: 1},
    ]);

    await ben.on(event, 'unregister');
    expect((await ana.invitationTo(event)).state).toBe('accepted');
  });

  test('after a decline nobody can invite that person again, but they can change their mind', async () => {
    const {ana, ben, host, event, invitation} = await invited();

    await ana.on(invitation, 'declineInvitation');

    expect(await outcome(host.on(invitation, 'takeBackInvitation'))).toBe(
      '409 invitation_answered',
    );
    expect(await outcome(host.on(invitation, 'nudgeInvitation'))).toBe(
      '409 invitation_answered',
    );
    expect(await host.invite(event, [ana])).toEqual(['declined']);
    expect(await ben.invite(event, [ana])).toEqual(['declined']);
    const declined = () =>
      ana.call('listMyInvitations', {query: {state: 'declined'}});
    expect((await declined()).items).toMatchObject([{id: invitation.id}]);
    await ana.on(invitation, 'acceptInvitation');
    expect((await declined()).items).toEqual([]);
    expect(await outcome(ana.on(invitation, 'declineInvitation'))).toBe(
      '409 already_registered',
    );
  });

  test('the host sees everyone’s answers, other senders their own', async () => {
    const [going, waiting, silent, declined, left, friend] =
      await town.crowd(6);
    const {host, event} = await hostedGame(town, {capacity: 2});
    await host.invite(event, [going, waiting, silent, declined, left]);
    await going.invite(event, [friend]);
    await answer(left, event, 'accept');
    await left.on(event, 'unregister');
    await answer(going, event, 'accept');
    await waiting.on(event, 'joinWaitingList');
    await answer(declined, event, 'decline');

    const {items} = await host.on(event, 'listAnswers');

    expect(items.map(item => item.answer)).toEqual([
      'going',
      'waiting',
      'no_answer',
      'declined',
      'left',
      'no_answer',
    ]);
    expect((await going.on(event, 'listAnswers')).items).toMatchObject([
      {to: {id: friend.id}},
    ]);
    expect((await silent.on(event, 'listAnswers')).items).toEqual([]);
  });

  test('a pending invitation can be nudged once', async () => {
    const {ana, host, invitation} = await invited();

    await host.on(invitation, 'nudgeInvitation');

    expect(await outcome(host.on(invitation, 'nudgeInvitation'))).toBe(
      '409 already_nudged',
    );
    expect(await ana.notifications('invite_nudge')).toMatchObject([
      {actor: {id: host.id}},
    ]);
  });

  test('a pending invitation can be taken back', async () => {
    const {ana, host, invitation} = await invited();

    await host.on(invitation, 'takeBackInvitation');

    expect(await ana.list('listMyInvitations')).toEqual([]);
    expect(await outcome(ana.on(invitation, 'acceptInvitation'))).toBe(
      '404 not_found',
    );
  });

  test.each([
    ['acceptInvitation', 'host'],
    ['declineInvitation', 'host'],
    ['nudgeInvitation', 'ana'],
    ['takeBackInvitation', 'ana'],
  ])(
    '%s is neither for a stranger nor for the other party',
    async (endpoint, otherParty) => {
      const scene = await invited();

      for (const person of [scene.ben, scene[otherParty]]) {
        expect(await outcome(person.on(scene.invitation, endpoint))).toBe(
          '404 not_found',
        );
      }
    },
  );
}
