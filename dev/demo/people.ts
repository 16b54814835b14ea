import {lincolnPark} from './chicago';
import {demoPassword, logins, type Login} from './logins';
import {demoId, roll} from './seeded';
import type {WorldUser} from './World';

// prettier-ignore
const avatarIds = {
  'Elin Sandberg': 2, 'Sam Whitaker': 3, 'Noor Haddad': 7, 'Priya Raman': 9,
  'Tomás Ibáñez': 19, 'Grace Okafor': 13, 'Kenji Mori': 0, 'Zoë Lindqvist': 20,
  'Marcus Bell': 8, 'Hana Novak': 4, 'Dev Kapoor': 15, 'Amara Diallo': 11,
  'Owen Gallagher': 12, 'Leila Farouk': 14, 'Ben Kowalski': 10, 'Rosa Delgado': 16,
  'Finn O’Rourke': 17, 'Ruth Coleman': 18, 'Samira Yusuf': 21, 'Aino Mäkelä': 22,
  'Darius Cole': 23, 'Mei-Ling Chou': 9, 'Andre Baptiste': 3, 'Ingrid Solheim': 2,
  'Mateo Rojas': 5, 'Tasha Greene': 1, 'Łukasz Wrona': 12, 'Yasmin Qureshi': 7,
  'Caleb Foster': 10, 'Nia Thompson': 11, 'Minh Nguyễn': 15, 'Clara Weiss': 4,
  'Omar Mansour': 19, 'Bea Santos': 6, 'Theo Papadakis': 0, 'Imani Brooks': 13,
  'Jasper Reed': 17, 'Sofia Marchetti': 20, 'Kwame Mensah': 8, 'Ji-woo Han': 16,
  'Walter Briggs': 22, 'Farah Siddiqui': 14, 'Diego Paredes': 5, 'Odette Laurent': 18,
  'Sam Okada': 15, 'Hodan Warsame': 21, 'Eli Rosen': 12, 'Camille Dubois': 23,
  'Ravi Menon': 19, 'Tess McAllister': 20, 'Олена Коваль': 2, 'Malik Turner': 3,
  'Lucía Fernández': 9, 'Pete Sorensen': 10, '王伟': 0, 'Adaeze Nwosu': 11,
  'Alexandria Montgomery-Vasquez': 4,
};

type Neighbour = keyof typeof avatarIds;
export type PersonName = Login['name'] | Neighbour;

/** Everyone but the logins, who join only what they are named for. */
const neighbours = Object.keys(avatarIds) as Neighbour[];

export function personId(name: string): string {
  return demoId('person', name);
}

/** Fills `named` up to `size`. Those early in the list turn out most often. */
export function crowdOf(
  key: string,
  size: number,
  named: PersonName[] = [],
): PersonName[] {
  const others = neighbours.filter(name => !named.includes(name));
  const crowd = [...named];
  while (crowd.length < size) {
    const place = roll(key, crowd.length) ** 1.6 * others.length;
    crowd.push(...others.splice(Math.floor(place), 1));
  }
  return crowd;
}

export const people: WorldUser[] = [
  ...logins,
  ...neighbours.map((name, index) => ({
    name,
    email: `neighbour${index + 1}@example.org`,
    avatarId: avatarIds[name],
  })),
].map(({name, email, avatarId}) => ({
  id: personId(name),
  email,
  password: demoPassword,
  emailConfirmed: true,
  displayName: name,
  avatarId,
  homePostalCode: lincolnPark.code,
  homeLat: lincolnPark.lat,
  homeLng: lincolnPark.lng,
}));
