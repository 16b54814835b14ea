import type {NoticedEvent, Notification, Slot} from '@turnout/contract';
import {i18n} from '../../translations';
import {joinFacts} from './format';
import {formatSlot, formatStart, timeZoneNote} from './formatTime';

type Without<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;

/** What a notification tells, whether the server stored it or the device made it. */
export type News = Without<Notification, 'id' | 'read' | 'createdAt'>;
type EventNews = Extract<News, {event: NoticedEvent}>;

interface NoticeText {
  sentence: string;
  detail: string;
  /** Someone's own words: an announcement, or the reason for cancelling. */
  quote?: string;
}

/** The type, with the two kinds of change to an event told apart. */
export type NewsKind =
  Exclude<News['type'], 'event_changed'> | 'time' | 'cancelled';

export function kindOf(news: News): NewsKind {
  return news.type === 'event_changed' ? news.change : news.type;
}

function eventDetail(news: EventNews, now: Date): string {
  const {start, timeZone, venueName} = news.event;
  const zone = timeZoneNote(start, timeZone);
  const dates =
    'dates' in news &&
    news.dates > 1 &&
    i18n.t('notifications.dates', {count: news.dates});
  if (!('previous' in news)) {
    return joinFacts(formatStart(start, timeZone, now), zone, dates, venueName);
  }

  const line = (key: 'newTime' | 'oldTime', slot: Slot): string =>
    i18n.t(`notifications.${key}`, {time: formatSlot(slot, timeZone, now)});
  return [
    joinFacts(line('newTime', news.event), zone, dates),
    line('oldTime', news.previous),
  ].join('\n');
}

function ownWords(news: EventNews): string {
  if ('reason' in news) {
    return news.reason;
  }
  return 'text' in news ? news.text : '';
}

function eventText(news: EventNews, now: Date): NoticeText {
  const name =
    news.type === 'club_event' ? news.clubName : news.actor?.displayName;
  const text = ownWords(news);
  return {
    sentence: i18n.t(`notifications.sentence.${kindOf(news)}`, {
      name: name ?? i18n.t('notifications.formerMember'),
      title: news.event.title,
    }),
    detail: eventDetail(news, now),
    quote: text ? i18n.t('notifications.quote', {text}) : undefined,
  };
}

export function noticeText(news: News, now: Date): NoticeText {
  switch (news.type) {
    case 'level_up':
      return {
        sentence: i18n.t('notifications.sentence.level_up', {
          level: news.level,
        }),
        detail: i18n.t('notifications.levelDetail'),
      };
    case 'trophy':
      return {
        sentence: i18n.t('notifications.sentence.trophy', {
          kind: i18n.t(`shared.trophyKind.${news.kind}`),
          tier: i18n.t(`shared.trophyTier.${news.tier}`),
        }),
        detail: i18n.t('notifications.trophyDetail'),
      };
    default:
      return eventText(news, now);
  }
}

/** The screen that a tap opens. */
export function noticePath({type, targetId}: News): string {
  switch (type) {
    case 'level_up':
      return '/progress';
    case 'trophy':
      return '/trophies';
    default:
      return `/events/${targetId}`;
  }
}
