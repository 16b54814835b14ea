import {
  afterCheckOut,
  refuse,
  type Completion,
  type ParsedInput,
} from '@turnout/contract';
import type {Context, UserContext} from '../context';
import {lockEvent, type EventRow} from '../events/eventRows';
import {payPoints} from '../progress/payPoints';

export interface CheckIn {
  userId: string;
  checkInAt: Date;
}

/** Ends these check-ins at a locked event, and pays what they earned. */
export async function settleCheckIns(
  context: Context,
  event: EventRow,
  checkIns: CheckIn[],
): Promise<void> {
  const completions: Completion[] = [];
  for (const {userId, checkInAt} of checkIns) {
    const attendance = afterCheckOut(event, checkInAt, context.now);
    await context.db
      .updateTable('registrations')
      .set(attendance)
      .where(eb => eb.and({eventId: event.id, userId}))
      .execute();
    completions.push({userId, minutes: attendance.minutes});
  }
  await payPoints(context, event, completions);
}

export async function checkOut(
  context: UserContext,
  {params}: ParsedInput<'checkOut'>,
): Promise<void> {
  const event = await lockEvent(context, params.id);
  // The event's end may have checked them out a moment before their tap.
  if (event.standing.registration !== 'completed') {
    const checkInAt = event.checkInAt ?? refuse('not_checked_in');
    await settleCheckIns(context, event, [{userId: context.userId, checkInAt}]);
  }
}
