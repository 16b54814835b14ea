import {startingPosition} from '../../../dev/demo/chicago';
import {player} from '../../../dev/demo/logins';
import {standAt} from '../../support/position';
import type {Act} from '../Act';
import {eventPath, next, tonight, world} from '../demo';
import type {Step} from '../Stage';
import {closeSheet, go, press, see, startAs, waitUntil} from '../steps';

const open = (title: string) => go(eventPath(next(title)));
const notAnEvent = world.venues[0];

// prettier-ignore
export const attending: Act = {
  allowedErrors: /404|409/,
  scenes: {
    'upcoming':       [startAs(player.name, '/activities'), see(/^After-work/)],
    'invitations':    [press(/^Invitations/), see('Accept all')],
    'past':           [press('Past'), see(/^\+\d+ Play/)],
    'register':       [open('Lakeside v River North'), see('Register')],
    'menu':           [press('More options'), see('Venue calendar')],
    'report':         [press('Report event'), see('What is wrong?')],
    'invited':        [closeSheet, open('Saturday family game'), see('invited you')],
    'going':          [open('Jo’s friends and family cup'), see('From the host')],
    'unregister':     [press('Unregister'), see('Give up your spot?')],
    'person':         [closeSheet, press(/^Noor/), see('games together')],
    'block':          [press('Block'), see('They are not told')],
    'waiting':        [closeSheet, closeSheet, open('Friday night futsal'), see('on the waiting list')],
    'leave-waiting':  [press('Leave waiting list'), see('last in line')],
    'full':           [press('Leave waiting list'), see(/^Register$/), press('Register'), see('Join waiting list')],
    'people':         [press('See all'), see('Who’s going')],
    'walk-in':        [open('Open-air workout'), see('Register and check in')],
    'cancelled':      [open('Sunrise beach volleyball'), see('This event was cancelled')],
    'gone':           [go(eventPath(notAnEvent)), see('Go back')],
  },
};

const stand =
  (metresAway: number): Step =>
  ({page}) =>
    standAt(page, startingPosition, metresAway);

// prettier-ignore
export const playing: Act = {
  allowedErrors: /4\d\d.*check-in/,
  scenes: {
    'check-in':    [startAs(player.name, eventPath(tonight)), see('Check-in is open')],
    'too-far':     [stand(800), press('Check in'), see('You need to be at the venue')],
    'checked-in':  [stand(0), press('Check in'), see('Checked in · starts in')],
    'live':        [waitUntil('18:42'), go('/activities'), see('48 min to go')],
    'check-out':   [press('Check out'), see('Check out now?')],
    'earned':      [closeSheet, waitUntil('19:30'), go(eventPath(tonight)), see('+90 Play points')],
  },
};
