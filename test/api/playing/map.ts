import {subHours} from 'date-fns/subHours';
import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {around, hostedGame, pinOf, titles} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function map(town: Town) {
  test('only the venues in view are sent, one with no events too', async () => {
    const ana = await town.signUp('Ana');
    const near = await town.addVenue({lat: 30, lng: -90});
    await town.addVenue({lat: 30.1, lng: -90});

    expect(await ana.call('getMap', {query: around(near, 0.05)})).toMatchObject(
      {
        venues: [{id: near.id, events: []}],
        clusters: [],
      },
    );
  });

  test('three events at one venue → all three and the venue can be reached', async () => {
    const ana = await town.signUp('Ana');
    const {host, venue} = await hostedGame(town, {title: 'Second'});
    await host.host(venue, {title: 'Third', start: at('20:00')});
    await host.host(venue, {title: 'First', start: at('16:00')});

    const pin = await pinOf(ana, venue);

    const opened = await Promise.all(
      pin.events.map(event => ana.on(event, 'getEvent')),
    );
    expect(titles(opened)).toEqual(['First', 'Second', 'Third']);
    expect(await ana.on(pin, 'getVenue')).toMatchObject({
      name: 'Wicker Park Court',
      addressText: '1425 N Damen Ave',
      allowsUserEvents: true,
      timeZone: 'America/Chicago',
    });
  });

  test('a cancelled event has no pin', async () => {
    const {host, venue, event} = await hostedGame(town);
    await host.on(event, 'cancelEvent');

    expect((await pinOf(host, venue)).events).toEqual([]);
  });

  test('the range defaults to the next 7 days, and can take in the last 7', async () => {
    const {host, venue} = await hostedGame(town, {
      title: 'Over',
      start: at('13:00'),
    });
    await host.host(venue, {title: 'Under way', start: at('14:30')});
    await host.host(venue, {
      title: 'Just inside',
      start: at('14:00', '2027-03-08'),
    });
    await host.host(venue, {
      title: 'Just beyond',
      start: at('15:00', '2027-03-08'),
    });
    await town.moveTo(at('15:00'));

    expect(titles((await pinOf(host, venue)).events)).toEqual([
      'Under way',
      'Just inside',
    ]);
    const withPast = {
      from: at('15:00', '2027-02-22'),
      to: at('15:00', '2027-03-08'),
    };
    expect((await pinOf(host, venue, withPast)).events).toMatchObject([
      {title: 'Over', status: 'finished'},
      {title: 'Under way'},
      {title: 'Just inside'},
    ]);
  });

  test('a busy week behind a venue does not hide what is to come', async () => {
    const {host, venue, event} = await hostedGame(town);
    const played = {
      venueId: venue.id,
      title: 'Over',
      category: 'play',
      durationMin: 60,
      status: 'finished',
    };
    for (let hours = 1; hours <= 50; hours += 1) {
      await town.backend.insert('events', {
        ...played,
        start: subHours(at('12:00'), hours),
      });
    }

    const range = {from: at('12:00', '2027-02-22'), to: at('23:00')};
    const {events} = await pinOf(host, venue, range);

    expect([events.length, events.at(-1).id]).toEqual([50, event.id]);
  });

  test('categories filter the events and keep the venue', async () => {
    const {host, venue} = await hostedGame(town, {title: 'Game'});
    await host.host(venue, {
      title: 'Drills',
      category: 'training',
      start: at('20:00'),
    });
    const shown = async categories =>
      titles((await pinOf(host, venue, {categories})).events);

    expect(await shown(['training'])).toEqual(['Drills']);
    expect(await shown(['play', 'training'])).toEqual(['Game', 'Drills']);
    expect(await shown('play, volunteer')).toEqual(['Game']);
    expect(await shown(['home_game'])).toEqual([]);
  });

  test('more than 300 venues in view come as clusters that count them all', async () => {
    const ana = await town.signUp('Ana');
    const addAt = i => town.addVenue({lat: -30 + (i % 2), lng: 20 + i / 1e4});
    const view = () =>
      ana.call('getMap', {query: around({lat: -30, lng: 20}, 2)});
    await Promise.all(Array.from({length: 300}, (_, i) => addAt(i)));
    expect((await view()).venues).toHaveLength(300);

    await addAt(300);

    const {venues, clusters} = await view();
    expect(venues).toEqual([]);
    expect(clusters.sort((a, b) => a.lat - b.lat)).toMatchObject([
      {lat: -30, count: 151},
      {lat: -29, count: 150},
    ]);
  });

  test('a view may cross the antimeridian', async () => {
    const ana = await town.signUp('Ana');
    for (const lng of [179.9, -179.9, 0]) {
      await town.addVenue({lat: -16.8, lng});
    }

    const query = {south: -17, north: -16, west: 179, east: -179};
    const {venues} = await ana.call('getMap', {query});

    expect(venues.map(({lng}) => lng).sort()).toEqual([-179.9, 179.9]);
  });

  test.each([
    [{south: 2, north: 1}, '422 invalid_input'],
    [{north: 91}, '422 invalid_input'],
    [{categories: 'chess'}, '422 invalid_input'],
    [{from: at('18:00'), to: at('17:00')}, '422 range_invalid'],
    [{to: at('12:00', '2028-03-01')}, '422 range_invalid'],
  ])('the view %j → %s', async (oddity, ending) => {
    const ana = await town.signUp('Ana');
    const query = {...around({lat: 0, lng: 0}), ...oddity};

    expect(await outcome(ana.call('getMap', {query}))).toBe(ending);
  });

  test('location denied and no postal code → the country default', async () => {
    const {defaultCentre} = await town.caller().call('getConfig');
    expect(defaultCentre).toEqual({lat: 39.83, lng: -98.58});
  });

  test('an archived venue leaves the map, and its future events are cancelled', async () => {
    const {host, venue, event} = await hostedGame(town);

    await town.backend.update('venues', {id: venue.id}, {archived: true});
    await town.backend.runDueWork();

    expect(await pinOf(host, venue)).toBeUndefined();
    expect(await outcome(host.host(venue))).toBe('404 not_found');
    expect(await host.notifications()).toMatchObject([
      {change: 'cancelled', targetId: event.id},
    ]);
  });
}
