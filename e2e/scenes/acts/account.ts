import {player} from '../../../dev/demo/logins';
import {personId} from '../../../dev/demo/people';
import type {Act} from '../Act';
import {eventPath, tonight} from '../demo';
import type {Step} from '../Stage';
import {closeSheet, go, load, press, see, startAs, type} from '../steps';

const email = 'kai@example.org';

// prettier-ignore
export const newcomer: Act = {
  options: {settings: {TERMS_URL: 'https://turnout.example/terms', PRIVACY_URL: 'https://turnout.example/privacy'}},
  allowedErrors: /40\d.*sign-in/,
  scenes: {
    'sign-in':           [load('/sign-in'), see('Welcome back')],
    'sign-in-refused':   [type('E-mail', email), type('Password', 'a long password'), press('Sign in')],
    'reset':             [press('Forgot password?'), see('Reset your password')],
    'reset-code':        [press('Send code'), see('Check your inbox')],
    'sign-up':           [go('/sign-up'), see('Join Turnout')],
    'sign-up-errors':    [type('E-mail', 'kai'), type('Password', 'short'), press('Create account')],
    'setup':             [type('E-mail', email), type('Password', 'a long password'), press('Create account'), see('Pick your look')],
    'setup-filled':      [press('Avatar 6'), type('Display name', 'Kai Tanaka'), type('Home postal code', '60614'), see('Chicago')],
    'no-activities':     [press('Start exploring'), press('Activities'), see('Nothing coming up')],
    'no-invitations':    [press('Invitations'), see('No invitations right now')],
    'no-past':           [press('Past'), see('No past activities yet')],
    'no-notifications':  [press('Notifications'), see('Nothing new yet')],
    'no-progress':       [press('Progress'), see('How points work')],
    'no-trophies':       [go('/trophies'), see('Superplayer')],
    'no-points':         [go('/points'), see('No points yet')],
    'no-teammates':      [go(`${eventPath(tonight)}/invite`), see('Who’s in?')],
    'no-answers':        [press('Answers'), see('No invitations yet')],
    'nobody-blocked':    [go('/profile/blocked'), see('You haven’t blocked anyone')],
    'unconfirmed':       [go('/profile'), see('Not confirmed yet')],
  },
};

const blockSomeone: Step = async stage =>
  (await stage.caller(player.name)).on(
    {id: personId('Walter Briggs')},
    'block',
  );

// prettier-ignore
export const profile: Act = {
  scenes: {
    'edit':      [startAs(player.name, '/profile'), see('Your profile')],
    'sign-out':  [press('Sign out'), see('Sign out?')],
    'password':  [closeSheet, go('/profile/password'), see('Current password')],
    'blocked':   [blockSomeone, go('/profile/blocked'), see('Unblock')],
    'delete':    [go('/profile/delete'), see('This cannot be undone')],
  },
};
