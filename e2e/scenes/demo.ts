import {endOf} from '@turnout/contract';
import {buildWorld} from '../../dev/demo/buildWorld';
import {clubId, type ClubName} from '../../dev/demo/clubs';
import {venueId, type VenueName} from '../../dev/demo/venues';
import {at} from '../../test/support/chicago';

export const today = '2027-06-08';

/** A Tuesday, ten minutes before the player's game at Oz Park Court. */
export const now = at('17:50', today);

export const world = buildWorld(new Date(now));

/** The date that is on now or comes next. */
export function next(title: string) {
  return world.events.find(
    event => event.title === title && endOf(event) > new Date(now),
  );
}

export function previous(title: string) {
  return world.events.findLast(
    event => event.title === title && event.status === 'finished',
  );
}

export const eventPath = ({id}) => `/events/${id}`;
export const venuePath = (name: VenueName) => `/venues/${venueId(name)}`;
export const clubPath = (name: ClubName) => `/clubs/${clubId(name)}`;

export const tonight = next('After-work floorball');
/** The player hosts it. */
export const rematch = next('3-on-3 rematch');
