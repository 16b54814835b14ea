import type {PostalPlace, User} from '../schemas/accounts';

/** What to look a postal code up by: as typed, then without a ZIP+4 ending. */
export function postalLookupKeys(typed: string): string[] {
  const key = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '');
  return /^\d{9}$/.test(key) ? [key, key.slice(0, 5)] : [key];
}

export function homeAt(
  place: PostalPlace | null,
): Pick<User, 'homePostalCode' | 'homeLat' | 'homeLng'> {
  return {
    homePostalCode: place?.code ?? null,
    homeLat: place?.lat ?? null,
    homeLng: place?.lng ?? null,
  };
}
