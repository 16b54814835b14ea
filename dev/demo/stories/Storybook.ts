import type {InvitationState, Notice, NoticedEvent} from '@turnout/contract';
import {subMinutes} from 'date-fns/subMinutes';
import {timeZone} from '../chicago';
import {personId, type PersonName} from '../people';
import {
  planAt,
  weeklyStarts,
  type Outline,
  type Plan,
  type Weekday,
} from '../plan';
import {demoId} from '../seeded';
import type {World} from '../World';

interface Dated extends Outline {
  day: Weekday;
  time: string;
  weeks?: number;
}

interface Message {
  from?: PersonName;
  to: PersonName[];
  hoursAgo: number;
}

type WithoutEvent<Each> = Each extends {event: NoticedEvent}
  ? Omit<Each, 'event'>
  : never;

const readAfterHours = 6;

/** Collects the coming week's one-off events, and what people said of them. */
export class Storybook {
  readonly plans: Plan[] = [];
  readonly invitations: World['invitations'] = [];
  readonly announcements: World['announcements'] = [];
  readonly notifications: World['notifications'] = [];
  private readonly now: Date;

  constructor(now: Date) {
    this.now = now;
  }

  /** Returns the first date. */
  plan({day, time, weeks = 1, ...outline}: Dated): Plan {
    const seriesId = weeks > 1 ? demoId('series', outline.title) : undefined;
    const [first, ...later] = weeklyStarts(this.now, day, time, weeks).map(
      start => planAt({...outline, seriesId}, start),
    );
    if (!first) {
      throw new Error(`The clocks skip ${day} ${time}.`);
    }
    this.plans.push(first, ...later);
    return first;
  }

  /** Covers every date. Those who have a seat have accepted. */
  invite(
    first: Plan,
    message: Required<Message>,
    answer: InvitationState = 'pending',
  ): void {
    const dates = this.plans.filter(({title}) => title === first.title);
    for (const name of message.to) {
      this.invitations.push(
        ...dates.map(({id, crowd}) => ({
          id: demoId('invitation', id, name),
          eventId: id,
          fromUserId: personId(message.from),
          toUserId: personId(name),
          batchId: demoId('batch', first.seriesId ?? first.id, name),
          state: crowd.includes(name) ? 'accepted' : answer,
        })),
      );
    }
    this.tell(first, message, {type: 'invite', dates: dates.length});
  }

  announce(plan: Plan, from: PersonName, hoursAgo: number, text: string): void {
    this.announcements.push({
      id: demoId('announcement', plan.id),
      eventId: plan.id,
      authorId: personId(from),
      text,
      createdAt: this.ago(hoursAgo),
    });
    const to = plan.crowd.filter(name => name !== from);
    this.tell(plan, {from, to, hoursAgo}, {type: 'announcement', text});
  }

  tell(
    plan: Plan,
    {from, to, hoursAgo}: Message,
    news: WithoutEvent<Notice>,
  ): void {
    const {title, category, durationMin, venue: venueName} = plan;
    const start = plan.start.toISOString();
    const event = {title, category, start, durationMin, venueName, timeZone};
    const batchId = demoId('news', plan.id, news.type, hoursAgo);
    this.notifications.push(
      ...to.map(name => ({
        id: demoId(batchId, name),
        batchId,
        userId: personId(name),
        actorId: from ? personId(from) : null,
        targetId: plan.id,
        notice: {...news, event},
        read: hoursAgo > readAfterHours,
        createdAt: this.ago(hoursAgo),
      })),
    );
  }

  private ago(hours: number): Date {
    return subMinutes(this.now, hours * 60);
  }
}
