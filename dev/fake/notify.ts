import {
  invitingTypes,
  isConcerned,
  mailedTypes,
  noticedEvent,
  type Notice,
  type PlainNoticeType,
} from '@turnout/contract';
import {v4 as uuid} from 'uuid';
import type {Context} from './context';
import {placed, standingAt, type EventRow, type Placed} from './eventRows';
import type {Row} from './store';

type NewNotification = Pick<
  Row<'notifications'>,
  'userId' | 'actorId' | 'targetId' | 'notice'
>;

export function notify(context: Context, notification: NewNotification): void {
  const {db, now, push, mail} = context;
  const {notice, userId, targetId} = notification;
  push(
    db.notifications.insert({...notification, batchId: uuid(), createdAt: now}),
  );

  const reader = db.users.find({
    id: userId,
    emailConfirmed: true,
    eventMail: true,
  });
  const isMailed = mailedTypes.some(type => type === notice.type);
  if (reader && isMailed && 'event' in notice) {
    mail({
      to: reader.email,
      subject: `${notice.event.title} (${notice.type})`,
      text: `${context.publicUrl}/events/${targetId}`,
    });
  }
}

export function notifyOfEvent(
  context: Context,
  type: PlainNoticeType,
  event: EventRow,
  userId: string,
  actorId: string | null = null,
): void {
  const notice = {type, event: noticedEvent(placed(context, event))};
  notify(context, {userId, actorId, targetId: event.id, notice});
}

/** Tells everyone whom these dates concern once, bar the actor. */
export function tellAudience<Event extends EventRow>(
  context: Context,
  events: Event[],
  actorId: string | null,
  noticeFor: (first: Placed<Event>, dates: number) => Notice,
): void {
  const {db} = context;
  const involved = events.flatMap(({id: eventId}) => [
    ...db.registrations.all({eventId}).map(row => row.userId),
    ...db.invitations.all({eventId}).map(row => row.toUserId),
  ]);
  for (const userId of new Set(involved)) {
    const dates = events.filter(({id}) =>
      isConcerned(standingAt(context, id, userId)),
    );
    if (dates[0] && userId !== actorId) {
      const notice = noticeFor(placed(context, dates[0]), dates.length);
      notify(context, {userId, actorId, targetId: dates[0].id, notice});
    }
  }
}

export function markInvitationRead(
  {db}: Context,
  eventId: string,
  userId: string,
): void {
  for (const row of db.notifications.all({userId, targetId: eventId})) {
    row.read ||= invitingTypes.includes(row.notice.type);
  }
}
