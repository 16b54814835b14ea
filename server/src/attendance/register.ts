import {
  holdsSeat,
  refuseIf,
  registerProblem,
  startedProblem,
  type ParsedInput,
} from '@turnout/contract';
import type {UserContext} from '../context';
import {lockEvent, type ViewedEvent} from '../events/eventRows';
import {acceptInvitationOf, leaveEvent, moveRegistration} from './seats';

export async function takeSeat(
  context: UserContext,
  event: ViewedEvent,
): Promise<void> {
  const {userId, now} = context;
  refuseIf(registerProblem(event, event.standing, now));
  const {registration, invitation} = event.standing;
  if (!holdsSeat(registration)) {
    await moveRegistration(context, event.id, userId, {
      from: registration,
      to: 'registered',
    });
  }
  if (invitation) {
    await acceptInvitationOf(context, event, userId);
  }
}

export async function register(
  context: UserContext,
  {params}: ParsedInput<'register'>,
): Promise<void> {
  await takeSeat(context, await lockEvent(context, params.id));
}

export async function unregister(
  context: UserContext,
  {params}: ParsedInput<'unregister'>,
): Promise<void> {
  const event = await lockEvent(context, params.id);
  const from = event.standing.registration;
  if (holdsSeat(from)) {
    refuseIf(startedProblem(event, context.now));
    await leaveEvent(context, event, context.userId, {from, to: 'withdrawn'});
  }
}
