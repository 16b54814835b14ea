import {
  checkInOpensAt,
  noticedEvent,
  type Activity,
  type Notification,
} from '@turnout/contract';
import {addMilliseconds} from 'date-fns/addMilliseconds';
import type {Reminder} from '../../device/alerts';
import type {LocalNotification} from '../../device/push';
import {noticePath, noticeText, type News} from '../../utils/noticeText';

/** The device's reminder and the server's share this, so that one shows. */
function reminderId(eventId: string): string {
  return `reminder:${eventId}`;
}

function inWords(id: string, news: News, now: Date): LocalNotification {
  const {sentence, detail, quote} = noticeText(news, now);
  return {
    id,
    title: sentence,
    body: quote ? `${quote}\n${detail}` : detail,
    path: noticePath(news),
  };
}

export function toLocalNotification(
  notification: Notification,
  now: Date,
): LocalNotification {
  const {id, type, targetId} = notification;
  return inWords(
    type === 'reminder' ? reminderId(targetId) : id,
    notification,
    now,
  );
}

/** `deviceLeadMs` is how far the device's clock runs ahead of the server's. */
export function remindersFor(
  activities: Activity[],
  deviceLeadMs: number,
): Reminder[] {
  return activities
    .filter(
      ({event, registration}) =>
        event.status === 'scheduled' && registration?.state === 'registered',
    )
    .map(({event}) => {
      const {name: venueName, timeZone} = event.venue;
      const opensAt = checkInOpensAt(event);
      const news: News = {
        type: 'reminder',
        targetId: event.id,
        actor: null,
        event: noticedEvent({...event, venueName, timeZone}),
      };
      return {
        ...inWords(reminderId(event.id), news, opensAt),
        at: addMilliseconds(opensAt, deviceLeadMs),
      };
    });
}
