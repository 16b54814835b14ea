import {host, manager} from '../../../dev/demo/logins';
import {at} from '../../../test/support/chicago';
import type {Act} from '../Act';
import {
  clubPath,
  eventPath,
  previous,
  today,
  tonight,
  venuePath,
} from '../demo';
import {closeSheet, go, press, see, startAs, type} from '../steps';

const court = venuePath('Oz Park Court');
const takenSlot = `${court}/new-event?start=${at('19:00', today)}`;

// prettier-ignore
export const hosting: Act = {
  scenes: {
    'day':         [startAs(host.name, court), see(/^After-work/)],
    'week':        [press('Week')],
    'form':        [press('Create event'), see('Repeat weekly')],
    'start':       [press(/^Starts/), see('Done')],
    'clash':       [closeSheet, go(takenSlot), type('Title', 'Tuesday night 3-on-3'), see('Overlaps')],
    'discard':     [press('Back'), see('Discard your changes?')],
    'series':      [closeSheet, press(/^Use /), press(/^Other/), press(/^Repeat weekly/), see('Weeks')],
    'created':     [press('Create event'), see('Now get people in')],
    'tools':       [go(eventPath(tonight)), see('Check-in is open')],
    'announce':    [press('Announce'), see('Tell everyone')],
    'cancel':      [closeSheet, press('Cancel'), see('Cancel this event?')],
    'attendee':    [closeSheet, press(/^Noor/), see('games together')],
    'remove':      [press('Remove from event'), see('They are told')],
    'edit':        [closeSheet, closeSheet, press('Edit'), see('Edit event')],
    'hosted':      [go(eventPath(previous(tonight.title))), see('took part')],
    'play-again':  [press('Play again'), see('Play again at')],
  },
};

// prettier-ignore
export const managing: Act = {
  scenes: {
    'club':     [startAs(manager.name, clubPath('Lakeside FBC')), see('You manage this club')],
    'form':     [press('New club event'), see('Publish event')],
    'booked':   [go(`${venuePath('Wrightwood Hall')}?day=2027-06-12`), press('Week'), see('Booked')],
    'refused':  [go(`${clubPath('Wicker Runners')}/new-event`), see('Go back')],
  },
};
