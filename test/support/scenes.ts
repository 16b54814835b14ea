import {endOf} from '@turnout/contract';
import {addDays} from 'date-fns/addDays';
import type {Town} from './Town';

export const names = people => people.map(person => person.displayName);
export const titles = events => events.map(event => event.title);

/** Hana hosts an event at a venue of its own; the guests register in turn. */
export async function hostedGame(town: Town, draft = {}, guests = []) {
  const host = await town.signUp('Hana');
  const venue = await town.addVenue();
  const event = await host.host(venue, draft);
  await inTurn(guests, event, 'register');
  return {host, venue, event};
}

/** A manager publishes a home game at a new club's ground. */
export async function homeGame(town: Town, draft = {}, guests = []) {
  const club = await town.addClub();
  const manager = await town.addManager(club);
  const event = await publish(manager, club, draft);
  await inTurn(guests, event, 'register');
  return {club, manager, event};
}

export function publish(manager, club, draft = {}) {
  const game = {title: 'Home game', category: 'home_game', hostClubId: club.id};
  return manager.host(club.ground, {...game, ...draft});
}

export async function inTurn(people, event, endpoint) {
  for (const person of people) {
    await person.on(event, endpoint);
  }
}

/** The registered players check in at the start and stay to the end. */
export async function playThrough(town: Town, event, players) {
  await town.moveTo(event.start);
  for (const player of players) {
    await player.checkIn(event);
  }
  await town.moveTo(endOf(event));
}

/** A venue's calendar: by default, the coming half year. */
export function calendar(reader, venue, range?) {
  const query = range ?? {to: addDays('2027-03-01', 190).toISOString()};
  return reader.list('getVenueCalendar', {params: {id: venue.id}, query});
}

export function around({lat, lng}, degrees = 0.001) {
  return {
    south: lat - degrees,
    north: lat + degrees,
    west: lng - degrees,
    east: lng + degrees,
  };
}

/** A venue as the map gives it, with its events. */
export async function pinOf(reader, venue, filters = {}) {
  const query = {...around(venue), ...filters};
  const {venues} = await reader.call('getMap', {query});
  return venues.find(({id}) => id === venue.id);
}

export function remove(host, event, person) {
  const params = {id: event.id, userId: person.id};
  return host.call('removeAttendee', {params});
}

/** Accepts or declines: `answer(ana, event, 'accept')`. */
export async function answer(invitee, event, reply) {
  return invitee.on(await invitee.invitationTo(event), `${reply}Invitation`);
}

export function openLink(person, {code}) {
  return person.call('openLink', {params: {code}});
}

export async function search(person, q) {
  return names(await person.list('searchPeople', {query: {q}}));
}
