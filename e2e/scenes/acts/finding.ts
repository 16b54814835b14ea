import {player} from '../../../dev/demo/logins';
import {standAt} from '../../support/position';
import type {Act} from '../Act';
import {clubPath, venuePath} from '../demo';
import type {Step} from '../Stage';
import {closeSheet, go, press, see, startAs, type} from '../steps';

const sailOut: Step = ({page}) => standAt(page, {lat: 41.95, lng: -87.5});

// prettier-ignore
export const map: Act = {
  options: {withMap: true},
  scenes: {
    'opening':  [startAs(player.name, '/'), see(/\d activities in view/)],
    'chooser':  [press(/^Oz Park Court, /), see('See the calendar')],
    'dates':    [closeSheet, press(/Next 7 days/), see('When?')],
    'past':     [closeSheet, press('Hide past')],
    'raised':   [press('Show the list')],
    'empty':    [press('Show the map'), sailOut, press('Go to my position'), see('No places found')],
  },
};

// prettier-ignore
export const list: Act = {
  options: {permissions: []},
  scenes: {
    'from-home':     [startAs(player.name, '/'), see(/\d activities in view/)],
    'location-off':  [press('Turn on location'), see('Where are you?')],
    'clubs':         [closeSheet, press('Clubs'), see(/\d\sfollowers/)],
  },
};

const forgetHome: Step = ({town}) =>
  town.backend.update(
    'users',
    {email: player.email},
    {homePostalCode: null, homeLat: null, homeLng: null},
  );

// prettier-ignore
export const unplaced: Act = {
  options: {withMap: true, permissions: []},
  scenes: {
    'map':    [forgetHome, startAs(player.name, '/'), see('Turn on location')],
    'clubs':  [press('Clubs'), see('See the clubs nearest to you')],
  },
};

const openNewClub: Step = async stage => {
  const {id} = await stage.town.addClub({name: 'Harbour Rowing'});
  await go(`/clubs/${id}`)(stage);
};

// prettier-ignore
export const clubs: Act = {
  scenes: {
    'list':           [startAs(player.name, '/clubs'), see(/\d\sfollowers/)],
    'no-match':       [type('Search clubs', 'zzzzzz'), see('No nearby club')],
    'club':           [go(clubPath('Lakeside FBC')), see('Upcoming events')],
    'no-events':      [openNewClub, see('Nothing planned yet')],
    'ground':         [go(venuePath('Lakeside Arena')), see('Not open to hosts')],
    'notifications':  [go('/notifications'), see('Mark all read')],
  },
};
