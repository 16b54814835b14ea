import {
  refuse,
  userSchema,
  type ParsedInput,
  type User,
} from '@turnout/contract';
import type {Context, UserContext} from '../context';
import type {Reply} from '../http/Route';
import {lookUpPostalCode} from './postalCodes';

type Home = Pick<User, 'homePostalCode' | 'homeLat' | 'homeLng'>;

const userColumns = userSchema.keyof().options;

export async function getMe({
  db,
  userId,
}: UserContext): Promise<Reply<'getMe'>> {
  const user = await db
    .selectFrom('users')
    .select(userColumns)
    .where('id', '=', userId)
    .executeTakeFirst();
  return user ?? refuse('signed_out');
}

async function homeAt(context: Context, typed: string | null): Promise<Home> {
  if (!typed) {
    return {homePostalCode: null, homeLat: null, homeLng: null};
  }
  const {code, lat, lng} =
    (await lookUpPostalCode(context, typed)) ?? refuse('postal_code_unknown');
  return {homePostalCode: code, homeLat: lat, homeLng: lng};
}

export async function updateMe(
  context: UserContext,
  {body}: ParsedInput<'updateMe'>,
): Promise<Reply<'updateMe'>> {
  if (Object.keys(body).length > 0) {
    const {homePostalCode} = body;
    const home =
      homePostalCode === undefined ? {} : await homeAt(context, homePostalCode);
    await context.db
      .updateTable('users')
      .set({...body, ...home})
      .where('id', '=', context.userId)
      .execute();
  }
  return getMe(context);
}
