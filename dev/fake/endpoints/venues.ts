import {
  bookedTitle,
  clusterGrid,
  limits,
  resolveRange,
  wholeList,
  type Bounds,
  type Cluster,
} from '@turnout/contract';
import type {Context, Handlers, Reply, UserContext} from '../context';
import {
  clubNameOf,
  eventsWithin,
  guestsOf,
  isVisible,
  type EventRow,
} from '../eventRows';
import {byStart} from '../ordering';
import type {Row} from '../store';

function venuesIn(
  {db}: Context,
  {south, west, north, east}: Bounds,
): Row<'venues'>[] {
  return db.venues
    .all({archived: false})
    .filter(({lat}) => lat >= south && lat <= north)
    .filter(({lng}) =>
      west <= east ? lng >= west && lng <= east : lng >= west || lng <= east,
    );
}

function clustersIn(context: Context, view: Bounds): Cluster[] {
  const {cell, bounds} = clusterGrid(view);
  const sums = new Map<string, Cluster>();
  for (const {lat, lng} of venuesIn(context, bounds)) {
    const key = [lat, lng].map(degrees => Math.floor(degrees / cell)).join();
    const sum = sums.get(key) ?? {lat: 0, lng: 0, count: 0};
    sums.set(key, {
      lat: sum.lat + lat,
      lng: sum.lng + lng,
      count: sum.count + 1,
    });
  }
  return [...sums.values()].map(({lat, lng, count}) => ({
    lat: lat / count,
    lng: lng / count,
    count,
  }));
}

function withinLimit(events: EventRow[]): EventRow[] {
  const rank = ({status}: EventRow): number => Number(status === 'finished');
  const finishedLast = events.sort((a, b) => rank(a) - rank(b));
  return byStart(finishedLast.slice(0, limits.mapEventsPerVenue));
}

function calendarEntry(
  context: UserContext,
  event: EventRow,
): Reply<'getVenueCalendar'>['items'][number] {
  if (!isVisible(context, event)) {
    return {...event, booked: true, title: bookedTitle};
  }
  const firstGoing = guestsOf(context, event.id, 'going').slice(0, 3);
  return {
    ...event,
    booked: false,
    hostClubName: clubNameOf(context, event.hostClubId),
    avatarIds: firstGoing.map(guest => guest.avatarId),
  };
}

export const venueHandlers = {
  getMap(context, {query}) {
    const range = resolveRange(query, context.now);
    const inView = venuesIn(context, query);
    if (inView.length > limits.mapVenues) {
      return {venues: [], clusters: clustersIn(context, query)};
    }
    const isWanted = ({category}: EventRow): boolean =>
      query.categories.length === 0 || query.categories.includes(category);
    const venues = inView.map(venue => ({
      ...venue,
      events: withinLimit(
        eventsWithin(context.db.events.all({venueId: venue.id}), range).filter(
          event => isWanted(event) && isVisible(context, event),
        ),
      ),
    }));
    return {venues, clusters: []};
  },

  getVenue(context, {params: {id}}) {
    const venue = context.db.venues.get({id, archived: false});
    return {...venue, clubName: clubNameOf(context, venue.clubId)};
  },

  getVenueCalendar(context, {params: {id}, query}) {
    const {db, now} = context;
    const range = resolveRange(query, now);
    const venue = db.venues.get({id, archived: false});
    const events = eventsWithin(db.events.all({venueId: venue.id}), range);
    return wholeList(events.map(event => calendarEntry(context, event)));
  },
} satisfies Partial<Handlers>;
