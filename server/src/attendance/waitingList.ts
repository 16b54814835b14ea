import {refuseIf, waitProblem, type ParsedInput} from '@turnout/contract';
import type {UserContext} from '../context';
import {lockEvent, type ViewedEvent} from '../events/eventRows';
import {moveRegistration} from './seats';

export async function joinWaitingList(
  context: UserContext,
  {params}: ParsedInput<'joinWaitingList'>,
): Promise<void> {
  const event = await lockEvent(context, params.id);
  refuseIf(waitProblem(event, event.standing, context.now));
  const from = event.standing.registration;
  if (from !== 'waiting') {
    await moveRegistration(context, event.id, context.userId, {
      from,
      to: 'waiting',
    });
  }
}

export async function stopWaiting(
  context: UserContext,
  event: ViewedEvent,
): Promise<void> {
  const from = event.standing.registration;
  if (from === 'waiting') {
    await moveRegistration(context, event.id, context.userId, {
      from,
      to: 'withdrawn',
    });
  }
}

export async function leaveWaitingList(
  context: UserContext,
  {params}: ParsedInput<'leaveWaitingList'>,
): Promise<void> {
  await stopWaiting(context, await lockEvent(context, params.id));
}
