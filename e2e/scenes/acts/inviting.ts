import {player} from '../../../dev/demo/logins';
import type {Act} from '../Act';
import {eventPath, next, rematch} from '../demo';
import type {Step} from '../Stage';
import {closeSheet, go, load, press, see, startAs, type} from '../steps';

const unknownCode = 'K7M2Q-X9TBD';
const privateGame = next('Jo’s friends and family cup');

// prettier-ignore
export const inviting: Act = {
  allowedErrors: /404.*links/,
  scenes: {
    'teammates':  [startAs(player.name, `${eventPath(rematch)}/invite`), see('Played with you')],
    'qr-code':    [press('Enlarge QR code'), see('Scan to join')],
    'link-menu':  [closeSheet, press('Link options'), see('Replace link')],
    'turn-off':   [press(/^Turn off link/), see('Turn off your link?')],
    'link-off':   [press('Turn off link'), see('Your link is turned off')],
    'chosen':     [press('New link'), press(/^Elin/), press(/^Sam/), see('Send 2 invitations')],
    'search':     [type('Search by name', 'Ma'), see(/^Ma[^y]/)],
    'no-match':   [type('Search by name', 'zzzzzz'), see('Nobody by that name')],
    'sent':       [press('Send 2 invitations'), see('2 invitations sent')],
    'answers':    [press('See answers'), see('Nudge')],
    'take-back':  [press(/^Take back/), see('It disappears')],
    'host-only':  [closeSheet, go(`${eventPath(privateGame)}/invite`), see('Only the host invites')],
    'unknown':    [go(`/invite/${unknownCode}`), see('We can’t find this invitation')],
    'code':       [press('Enter a code'), see('Invitation code')],
  },
};

const followLink: Step = async stage => {
  const inviter = await stage.caller(player.name);
  await stage.load((await inviter.on(rematch, 'createLink')).url);
};

// prettier-ignore
export const links: Act = {
  allowedErrors: /4\d\d.*\/(i|mail)\//,
  scenes: {
    'page':          [followLink, see('Join in the app')],
    'sign-in':       [press('Continue in the browser'), see('Forgot password?'), see('invited you to')],
    'sign-up':       [press('Create an account'), see('Create account')],
    'unknown-page':  [load(`/i/${unknownCode}`)],
    'mail-page':     [load('/mail/confirm/expired')],
  },
};
