import {
  homeAt,
  refuse,
  userSchema,
  type ParsedInput,
  type PostalPlace,
} from '@turnout/contract';
import type {Context, UserContext} from '../context';
import type {Reply} from '../http/Route';
import {lookUpPostalCode} from './postalCodes';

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

async function placeOf(
  context: Context,
  typed: string | null,
): Promise<PostalPlace | null> {
  return typed
    ? ((await lookUpPostalCode(context, typed)) ??
        refuse('postal_code_unknown'))
    : null;
}

export async function updateMe(
  context: UserContext,
  {body}: ParsedInput<'updateMe'>,
): Promise<Reply<'updateMe'>> {
  if (Object.keys(body).length > 0) {
    const {homePostalCode} = body;
    const home =
      homePostalCode === undefined
        ? {}
        : homeAt(await placeOf(context, homePostalCode));
    await context.db
      .updateTable('users')
      .set({...body, ...home})
      .where('id', '=', context.userId)
      .execute();
  }
  return getMe(context);
}
