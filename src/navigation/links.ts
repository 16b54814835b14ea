import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';
import type {GuestRoutes, MemberRoutes} from './routes';

// A link can arrive before its reader is signed in, so links from outside reach
// the navigators through the pending link. These options keep the browser's
// address and history in step. Back can reach an address from before signing in
// or out, which leads to the first screen.
const addressOnly = {
  prefixes: [],
  getInitialURL: () => null,
  subscribe: () => undefined,
};

/** Puts the event beneath `events/:id/edit`, say, so that Back leads there. */
const withParentScreen: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const parentPath = path.replace(/\/[^/?]+\/?(\?.*)?$/, '');
  const parent = parentPath && getStateFromPath(parentPath, config);
  return state && parent
    ? {routes: [...parent.routes, ...state.routes.slice(1)]}
    : state;
};

export const guestLinks: LinkingOptions<GuestRoutes> = {
  ...addressOnly,
  getStateFromPath: (path, config) =>
    getStateFromPath(path, config) ?? getStateFromPath('/sign-in', config),
  config: {
    initialRouteName: 'SignIn',
    screens: {
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      ResetPassword: 'reset-password',
    },
  },
};

export const memberLinks: LinkingOptions<MemberRoutes> = {
  ...addressOnly,
  getStateFromPath: (path, config) =>
    withParentScreen(path, config) ?? getStateFromPath('/', config),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: '',
          Clubs: 'clubs',
          Activities: 'activities',
          Progress: 'progress',
          Notifications: 'notifications',
        },
      },
      Venue: 'venues/:venueId',
      CreateEvent: 'venues/:venueId/new-event',
      Event: 'events/:eventId',
      Attendees: 'events/:eventId/people',
      EditEvent: 'events/:eventId/edit',
      PlayAgain: 'events/:eventId/again',
      Invite: 'events/:eventId/invite',
      InviteLink: {path: 'invite/:code', alias: ['i/:code']},
      Club: 'clubs/:clubId',
      CreateClubEvent: 'clubs/:clubId/new-event',
      Trophies: 'trophies',
      PointHistory: 'points',
      Profile: 'profile',
      ChangePassword: 'profile/password',
      BlockedPeople: 'profile/blocked',
      DeleteAccount: 'profile/delete',
    },
  },
};
