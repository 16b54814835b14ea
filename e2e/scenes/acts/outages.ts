import {player} from '../../../dev/demo/logins';
import type {Act} from '../Act';
import {clubPath, eventPath, rematch, tonight, venuePath} from '../demo';
import type {Step} from '../Stage';
import {go, see, startAs} from '../steps';

/** The screens that read from the server. */
const paths = {
  map: '/',
  clubs: '/clubs',
  activities: '/activities',
  progress: '/progress',
  notifications: '/notifications',
  event: eventPath(tonight),
  people: `${eventPath(tonight)}/people`,
  invite: `${eventPath(rematch)}/invite`,
  venue: venuePath('Oz Park Court'),
  form: `${venuePath('Oz Park Court')}/new-event`,
  club: clubPath('Lakeside FBC'),
  trophies: '/trophies',
  points: '/points',
  blocked: '/profile/blocked',
};

function onEachScreen(last: Step) {
  return Object.fromEntries(
    Object.entries(paths).map(([name, path]) => [name, [go(path), last]]),
  );
}

const start = startAs(player.name, '/');
const anyRead = /\/api\/v1\//;
const profileRead = /\/api\/v1\/me$/;

const answerNothing: Step = stage =>
  stage.page.route(anyRead, route => stage.stopAwaiting(route.request()));

const failEverything: Step = ({page}) =>
  page.route(anyRead, route => route.fulfill({status: 500}));

const answerProfile: Step = ({page}) =>
  page.route(profileRead, route => route.continue());

const garbleProgress: Step = ({page}) =>
  page.route(/\/me\/progress/, route => route.fulfill({json: {}}));

const seeLoading: Step = ({page}) =>
  page.getByRole('progressbar', {name: 'Loading'}).first().waitFor();

export const loading: Act = {
  scenes: {
    launch: [answerNothing, start, seeLoading],
    profile: [answerProfile, startAs(player.name, '/profile'), see('Account')],
    ...onEachScreen(seeLoading),
  },
};

export const failing: Act = {
  allowedErrors: /500|TypeError/,
  scenes: {
    launch: [failEverything, start, see('Retry')],
    profile: [answerProfile, startAs(player.name, '/profile'), see('Account')],
    ...onEachScreen(see('Retry')),
    crash: [garbleProgress, go('/trophies'), see('Something broke')],
  },
};

const cutNetwork: Step = ({page}) => page.context().setOffline(true);
const seeBanner = see('You’re offline');

export const offline: Act = {
  allowedErrors: /ERR_INTERNET_DISCONNECTED/,
  scenes: {
    profile: [
      start,
      see('Near you'),
      ...Object.values(paths).map(go),
      go('/profile'),
      cutNetwork,
      seeBanner,
    ],
    ...onEachScreen(seeBanner),
    link: [go('/invite/K7M2Q-X9TBD'), see('Your invitation is waiting')],
  },
};
