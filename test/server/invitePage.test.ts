import {attemptLimits, venueTypes} from '@turnout/contract';
import {at} from '../support/chicago';
import {openPostgresBackend} from '../support/postgresBackend';
import {townOn} from '../support/Town';
import {visit} from '../support/web';

const fingerprint = Array(32).fill('AB').join(':');
const town = townOn(() =>
  openPostgresBackend({
    TRUSTED_PROXIES: 'loopback',
    APP_STORE_URL: 'https://apps.example/turnout',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
  }),
);

async function sharedGame(draft = {}, {name = 'Maya Ortiz', venue = {}} = {}) {
  const host = await town.signUp(name, {avatarId: 7});
  const event = await host.host(await town.addVenue(venue), draft);
  return {host, event, ...(await host.on(event, 'createLink'))};
}

const openGraph = ({text}, name) =>
  new RegExp(`"og:${name}" content="(.*?)"`).exec(text)?.[1];

test('an open link shows the game and the ways in, never who is going', async () => {
  const {host, event, code, url} = await sharedGame({
    capacity: 4,
    inviteOnly: true,
  });
  const guest = await town.signUp('Sam Okafor');
  await host.invite(event, [guest]);
  await guest.on(event, 'register');

  const page = await visit(town, url);

  expect(page).toMatchObject({
    status: 200,
    heading: 'Pickup floorball',
    headers: {'referrer-policy': 'no-referrer', 'cache-control': 'no-store'},
  });
  for (const part of [
    'Maya Ortiz',
    'avatars/07.svg',
    '18:00–19:00',
    '1425 N Damen Ave',
    '2 spots left',
    'noindex',
    `href="turnout://invite/${code}"`,
    `href="/invite/${code}"`,
    'href="https://apps.example/turnout"',
  ]) {
    expect(page.text).toContain(part);
  }
  for (const part of [
    'Sam Okafor',
    host.email,
    event.id,
    '<script',
    'Google',
  ]) {
    expect(page.text).not.toContain(part);
  }
  expect(openGraph(page, 'url')).toBe(url);
  expect(openGraph(page, 'title')).toBe(
    'Maya Ortiz invited you to Pickup floorball',
  );
});

test.each(venueTypes)('every file of a %s’s page is served', async type => {
  const page = await visit(town, (await sharedGame({}, {venue: {type}})).url);
  const styles = await visit(town, '/pages/page.css');
  const fonts = styles.text
    .match(/fonts\/[^']+/g)
    .map(font => `/pages/${font}`);

  for (const file of [...page.text.match(/\/pages\/[^"]+/g), ...fonts]) {
    expect([file, (await visit(town, file)).status]).toEqual([file, 200]);
  }
  for (const picture of [openGraph(page, 'image'), '/pages/logo.png']) {
    expect((await visit(town, picture)).headers).toMatchObject({
      'content-type': 'image/png',
      'cross-origin-resource-policy': 'cross-origin',
    });
  }
});

test('a link works retyped, or with what a chat app stuck to it', async () => {
  const {code} = await sharedGame();
  const retyped = code.toLowerCase().replace('-', '');

  for (const typed of [retyped, `${code}/`, `${code}).`, `${code}?ref=chat`]) {
    expect((await visit(town, `/i/${typed}`)).text).toContain(
      `/invite/${code}"`,
    );
  }
});

test.each([
  ['en-US,en;q=0.9', /March 1, 6:00\sPM–7:00\sPM/],
  ['fi-FI,fi;q=0.9', /1 March, 18:00–19:00/],
  [';;en-', /1 March, 18:00–19:00/],
])('the time is written for a reader of %s', async (language, time) => {
  const headers = {'accept-language': language};
  expect((await visit(town, (await sharedGame()).url, {headers})).text).toMatch(
    time,
  );
});

test('markup in a name, a title or a venue stays text', async () => {
  const markup = '"><img src=x> & \'';
  const {url} = await sharedGame(
    {title: markup},
    {name: markup, venue: {name: markup, addressText: markup}},
  );

  const {heading, text} = await visit(town, url);

  expect(heading).toBe('&quot;&gt;&lt;img src=x&gt; &amp; &#39;');
  expect(text).not.toContain('<img src=x');
});

test.each([
  [
    'This event is full',
    true,
    async ({event}) => (await town.signUp('Kai')).on(event, 'register'),
  ],
  ['Happening now', true, () => town.moveTo(at('18:00'))],
  [
    'This event has ended',
    false,
    () => town.backend.clock.set(at('19:00'), true),
  ],
  [
    'This event was cancelled',
    false,
    ({host, event}) => host.on(event, 'cancelEvent'),
  ],
])(
  '“%s” shows on the page and in its preview',
  async (status, mayJoin, happen) => {
    const game = await sharedGame({capacity: 2});
    await happen(game);

    const page = await visit(town, game.url);

    expect(page.text).toContain(`<strong>${status}</strong>`);
    expect(openGraph(page, 'description')).toContain(status);
    expect(page.text.includes('turnout://')).toBe(mayJoin);
  },
);

test('a turned-off link says only that', async () => {
  const {host, event, url} = await sharedGame();
  await host.on(event, 'turnOffLink');

  const {status, heading, text} = await visit(town, url);

  expect([status, heading]).toEqual([404, 'This link has been turned off']);
  expect(text).not.toMatch(/Maya|Pickup|Wicker/);
});

test('after too many unknown codes, even a right one has to wait', async () => {
  const {url} = await sharedGame();
  const guesser = {headers: {'x-forwarded-for': '203.0.113.9'}};
  for (let guess = 0; guess < attemptLimits.linkCodeByAddress.points; guess++) {
    expect(await visit(town, `/i/${guess}`, guesser)).toMatchObject({
      status: 404,
      heading: 'We can’t find this invitation',
    });
  }

  expect(await visit(town, url, guesser)).toMatchObject({
    status: 429,
    heading: 'Too many tries',
    text: expect.stringContaining('Try again in 15 minutes.'),
  });
  expect((await visit(town, url)).status).toBe(200);
});

test('iOS and Android are told that the app may open invite links', async () => {
  const read = async file =>
    JSON.parse((await visit(town, `/.well-known/${file}`)).text);

  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    {appIDs: ['ABCDE12345.app.turnout'], components: [{'/': '/i/*'}]},
  ]);
  expect(await read('assetlinks.json')).toMatchObject([
    {
      target: {
        package_name: 'app.turnout',
        sha256_cert_fingerprints: [fingerprint],
      },
    },
  ]);
});
