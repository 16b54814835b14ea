import {host, manager, player} from './logins';
import {crowdOf, personId, type PersonName} from './people';
import {demoId, roll} from './seeded';
import type {Keyed, Row} from './World';

interface ClubOutline {
  description: string;
  lat: number;
  lng: number;
  managedBy: PersonName;
  fans?: PersonName[];
}

const outlines = {
  'Lakeside FBC': {
    description:
      'Lincoln Park’s floorball club, with two league teams and the loudest stand on the North Side. Home games are free.',
    lat: 41.9128,
    lng: -87.6532,
    managedBy: manager.name,
    fans: [player.name, host.name],
  },
  'Wicker Runners': {
    description:
      'We run three times a week, whatever the weather, and nobody is left behind.',
    lat: 41.9078,
    lng: -87.6765,
    managedBy: 'Hana Novak',
  },
  'Old Town Futsal': {
    description:
      'Five-a-side for ages 16 to 60, on a pitch that our members built and look after.',
    lat: 41.9098,
    lng: -87.6378,
    managedBy: 'Tomás Ibáñez',
  },
  'River North Floorball': {
    description:
      'A young club that loves beginners. Sticks are on loan for your first season.',
    lat: 41.8948,
    lng: -87.6372,
    managedBy: 'Aino Mäkelä',
    fans: [host.name],
  },
  'Logan Square Hoops': {
    description:
      'Neighbourhood basketball, with a women’s team, a men’s team and a Saturday school for kids.',
    lat: 41.9272,
    lng: -87.7041,
    managedBy: 'Marcus Bell',
  },
  'Belmont Volley': {
    description:
      'Indoor sixes in winter, sand in summer. Come and watch, then come and play.',
    lat: 41.9412,
    lng: -87.6508,
    managedBy: 'Grace Okafor',
    fans: [player.name],
  },
  'Pilsen Atlético': {
    description:
      'Three generations of soccer on 18th Street. Se habla español.',
    lat: 41.8563,
    lng: -87.6612,
    managedBy: 'Rosa Delgado',
  },
  'Bronzeville Track Club': {
    description:
      'Sprints, relays and a free youth programme, all coached by volunteers.',
    lat: 41.8268,
    lng: -87.6162,
    managedBy: 'Darius Cole',
  },
} satisfies Record<string, ClubOutline>;

export type ClubName = keyof typeof outlines;

export function clubId(name: string): string {
  return demoId('club', name);
}

const entries = Object.entries<ClubOutline>(outlines);

export const clubs: Keyed<'clubs'>[] = entries.map(
  ([name, {description, lat, lng}]) => ({
    id: clubId(name),
    name,
    description,
    lat,
    lng,
  }),
);

export const clubManagers: Row<'clubManagers'>[] = entries.map(
  ([name, {managedBy}]) => ({
    clubId: clubId(name),
    userId: personId(managedBy),
  }),
);

export const follows: Row<'follows'>[] = entries.flatMap(
  ([name, {managedBy, fans = []}]) =>
    crowdOf(name, 18 + roll(name) * 30, [managedBy, ...fans]).map(fan => ({
      clubId: clubId(name),
      userId: personId(fan),
    })),
);
