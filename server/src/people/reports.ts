import {refuse, type ParsedInput} from '@turnout/contract';
import type {UserContext} from '../context';
import {viewEvent} from '../events/eventRows';

type Report = ParsedInput<'reportPerson'>['body'] &
  ({userId: string} | {eventId: string});

async function fileReport(
  {db, attempts, userId, now}: UserContext,
  report: Report,
): Promise<void> {
  await attempts.count({report: userId});
  await db
    .insertInto('reports')
    .values({...report, reporterId: userId, createdAt: now})
    .execute();
}

export async function reportPerson(
  context: UserContext,
  {params, body}: ParsedInput<'reportPerson'>,
): Promise<void> {
  if (params.id === context.userId) {
    refuse('not_yourself');
  }
  await fileReport(context, {...body, userId: params.id});
}

export async function reportEvent(
  context: UserContext,
  {params, body}: ParsedInput<'reportEvent'>,
): Promise<void> {
  const event = await viewEvent(context, params.id);
  await fileReport(context, {...body, eventId: event.id});
}
