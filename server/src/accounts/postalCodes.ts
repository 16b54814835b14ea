import {
  postalLookupKeys,
  type ParsedInput,
  type PostalPlace,
} from '@turnout/contract';
import type {Context} from '../context';
import type {Reply} from '../http/Route';

export function lookUpPostalCode(
  {db}: Context,
  typed: string,
): Promise<PostalPlace | undefined> {
  return db
    .selectFrom('postalCodes')
    .select(['code', 'place', 'lat', 'lng'])
    .where('lookupKey', 'in', postalLookupKeys(typed))
    .orderBy('lookupKey', 'desc')
    .executeTakeFirst();
}

export async function findPostalCode(
  context: Context,
  {query}: ParsedInput<'findPostalCode'>,
): Promise<Reply<'findPostalCode'>> {
  return {match: (await lookUpPostalCode(context, query.code)) ?? null};
}
