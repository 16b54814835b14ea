import {toLocalTime} from '@turnout/contract';
import {outcome} from '../../support/Caller';
import {at, timeZone} from '../../support/chicago';
import {calendar, hostedGame, titles} from '../../support/scenes';
import type {Town} from '../../support/Town';

const localStarts = events =>
  events.map(({start}) => toLocalTime(start, timeZone).slice(5));

export function series(town: Town) {
  /** Tuesdays at 18:00: March 9, 16 and 23. */
  async function tuesdays(draft = {}) {
    const weekly = {
      title: 'Weekly',
      start: at('18:00', '2027-03-09'),
      repeatWeeks: 3,
    };
    const {host, venue} = await hostedGame(town, {...weekly, ...draft});
    const read = () => calendar(host, venue);
    return {host, venue, read, dates: await read()};
  }

  test('Tuesdays 18:00 from 2027-03-09 → still 18:00 on 03-16', async () => {
    const {dates} = await tuesdays();

    expect(dates.map(({start}) => start)).toEqual([
      '2027-03-10T00:00:00.000Z',
      '2027-03-16T23:00:00.000Z',
      '2027-03-23T23:00:00.000Z',
    ]);
  });

  test('a taken date is skipped', async () => {
    const {host, venue} = await hostedGame(town, {
      title: 'Taken',
      start: at('18:30', '2027-03-08'),
    });

    const first = await host.host(venue, {title: 'Weekly', repeatWeeks: 3});

    expect(first.laterDates).toBe(1);
    expect(titles(await calendar(host, venue))).toEqual([
      'Weekly',
      'Taken',
      'Weekly',
    ]);
  });

  test('a local time that does not exist is skipped in a new series', async () => {
    const {dates} = await tuesdays({start: at('02:30', '2027-03-07')});
    expect(localStarts(dates)).toEqual(['03-07T02:30', '03-21T02:30']);
  });

  test('a move onto a local time that does not exist is refused with the reason', async () => {
    const {host, dates} = await tuesdays();
    const move = {start: at('02:30', '2027-03-07'), scope: 'following'};

    expect(await outcome(host.on(dates[0], 'editEvent', move))).toBe(
      '422 start_skipped_by_clocks',
    );
  });

  test('people register for each date', async () => {
    const ana = await town.signUp('Ana');
    const {dates, read} = await tuesdays();

    await ana.on(dates[1], 'register');

    expect((await read()).map(date => date.registeredCount)).toEqual([1, 2, 1]);
  });

  test.each([
    ['this', ['03-09T18:00', '03-17T19:00', '03-23T18:00'], 1],
    ['following', ['03-09T18:00', '03-17T19:00', '03-24T19:00'], 2],
  ])('an edit of "%s" sends one notice', async (scope, starts, moved) => {
    const ana = await town.signUp('Ana');
    const {host, dates, read} = await tuesdays();
    await Promise.all(dates.map(date => ana.on(date, 'register')));

    await host.on(dates[1], 'editEvent', {
      start: at('19:00', '2027-03-17'),
      scope,
    });

    expect(localStarts(await read())).toEqual(starts);
    expect(await ana.notifications()).toMatchObject([
      {targetId: dates[1].id, dates: moved},
    ]);
  });

  test('a series can move a week on, onto its own dates', async () => {
    const {host, dates, read} = await tuesdays();

    await host.on(dates[0], 'editEvent', {
      start: dates[1].start,
      scope: 'following',
    });

    expect(localStarts(await read())).toEqual([
      '03-16T18:00',
      '03-23T18:00',
      '03-30T18:00',
    ]);
  });

  test('if one date cannot move, none does', async () => {
    const {host, venue, dates, read} = await tuesdays();
    await host.host(venue, {start: at('20:00', '2027-03-23')});
    const before = await read();
    const move = {start: at('20:00', '2027-03-09'), scope: 'following'};

    expect(await outcome(host.on(dates[0], 'editEvent', move))).toBe(
      '409 overlap',
    );
    expect(await read()).toEqual(before);
  });

  test.each([
    ['this', ['03-09T18:00', '03-23T18:00']],
    ['following', ['03-09T18:00']],
  ])('cancelling "%s" leaves %j', async (scope, left) => {
    const {host, dates, read} = await tuesdays();

    await host.on(dates[1], 'cancelEvent', {scope});

    expect(localStarts(await read())).toEqual(left);
  });
}
