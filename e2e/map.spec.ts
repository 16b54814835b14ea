import {addHours} from 'date-fns/addHours';
import {at, fixNear, wickerPark} from '../test/support/chicago';
import {hostedGame} from '../test/support/scenes';
import {button} from './support/controls';
import {expect, test} from './support/test';

const chip = (page, name) => page.getByRole('checkbox', {name, exact: true});

function addVenueNorth(town, name, metres) {
  const {lat, lng} = fixNear(wickerPark, metres);
  return town.addVenue({name, lat, lng});
}

test.describe('on the map', () => {
  test.use({withMap: true});

  test('acceptance 11, hide past: pins of finished events come and go', async ({
    town,
    openAs,
  }) => {
    const {host} = await hostedGame(town);
    await town.moveTo(at('12:00', '2027-03-03'));
    const page = await openAs(host);
    const plain = button(page, 'Wicker Park Court, no activities');
    const greyed = button(
      page,
      'Wicker Park Court, Pickup floorball, finished',
    );
    await expect(chip(page, 'Hide past')).toBeChecked();
    await expect(plain).toBeVisible();

    await chip(page, 'Hide past').click();
    await expect(greyed).toBeVisible();
    await page.reload();
    await expect(greyed).toBeVisible();

    await chip(page, 'Hide past').click();
    await expect(plain).toBeVisible();
    await expect(greyed).toBeHidden();
  });

  test('three events at one venue: all three and the venue can be reached', async ({
    town,
    openAs,
  }) => {
    const {host, venue, event} = await hostedGame(town);
    const later = (title, time) => host.host(venue, {title, start: at(time)});
    const events = [
      event,
      await later('Drills', '19:00'),
      await later('Late game', '20:00'),
    ];
    await host.on(await later('Called off', '21:00'), 'cancelEvent', {});
    const page = await openAs(await town.signUp('Maya'));
    const choose = async name => {
      await button(page, 'Wicker Park Court, 3 activities').click();
      await page.getByRole('dialog').getByRole('button', {name}).click();
    };

    for (const {id, title} of events) {
      await choose(title);
      await expect(page).toHaveURL(`/events/${id}`);
      await page.goBack();
    }
    await choose(venue.name);
    await expect(page).toHaveURL(new RegExp(`/venues/${venue.id}`));
  });

  test('location denied and no postal code: the country default, and a way to turn it on', async ({
    town,
    openAs,
  }) => {
    await town.addVenue({name: 'Prairie Field', lat: 39.83, lng: -98.58});
    await town.addVenue();
    const page = await openAs(await town.signUp('Maya'), '/', {
      permissions: [],
    });
    await expect(button(page, 'Prairie Field, no activities')).toBeInViewport();

    await button(page, 'Turn on location').click();
    await expect(
      page.getByText('isn’t allowed to use your location'),
    ).toBeVisible();
    await page.context().grantPermissions(['geolocation']);
    await button(page, 'Retry').click();

    await expect(page.getByLabel('Your position')).toBeInViewport();
    await expect(page.getByText('Prairie Field')).toBeHidden();
    await button(page, 'Wicker Park Court, no activities').click();
    await expect(page).toHaveURL(/\/venues\//);
  });

  test('too many venues are clustered, and a tap on a cluster zooms in', async ({
    town,
    openAs,
  }) => {
    await addVenueNorth(town, 'Lone Court', -1000);
    for (let count = 0; count < 300; count += 1) {
      await addVenueNorth(town, `Court ${count}`, 1000);
    }
    const page = await openAs(await town.signUp('Maya'));
    await expect(page.getByText('301 places here')).toBeVisible();

    await button(page, '1 place, zoom in').click();

    await expect(button(page, 'Lone Court, no activities')).toBeInViewport();
  });
});

test.describe('with no map to draw', () => {
  test('the list follows the radius, the categories and the dates', async ({
    town,
    openAs,
  }) => {
    const host = await town.signUp('Hana');
    const venue = await addVenueNorth(town, 'Far Hall', 7000);
    await host.host(venue);
    const start = at('18:00', '2027-03-19');
    await host.host(venue, {title: 'Drills', category: 'training', start});
    const page = await openAs(host);
    await expect(
      page.getByText('No places found here yet – try zooming out.'),
    ).toBeVisible();

    await button(page, 'Look further').click();
    await expect(page.getByText('18:00 · Far Hall · 7.0 km')).toBeVisible();

    await chip(page, 'Training').click();
    await expect(page.getByText('No activities in view')).toBeVisible();
    await expect(page.getByRole('button', {name: /^Far Hall/})).toBeVisible();

    await button(page, 'Next 7 days').click();
    await chip(page, /18 March/).click();
    await chip(page, /20 March/).click();
    await button(page, 'Done').click();
    await expect(button(page, '18 Mar–20 Mar')).toBeVisible();
    await expect(page.getByText('Drills')).toBeVisible();
  });

  test('restarted hours later with no server, it shows what it last saw', async ({
    town,
    openAs,
    consoleErrors,
  }) => {
    consoleErrors.allow(/ERR_FAILED/);
    const {host} = await hostedGame(town);
    const page = await openAs(host);
    const stored = () => page.evaluate(() => localStorage['turnout.cache']);
    await expect.poll(stored).toContain('lastSeenMap');
    expect(await stored()).not.toContain('getMap');

    await page.route('**/api/**', route => route.abort());
    await page.clock.setSystemTime(addHours(Date.now(), 5));
    await page.reload();

    await expect(page.getByText('Showing what was saved')).toBeVisible();
    await expect(page.getByText('Pickup floorball')).toBeVisible();
  });
});
