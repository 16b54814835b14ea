import type {mailedTypes, Notice, Slot} from '@turnout/contract';
import {formatSlot, formatZone} from '../formatSlot';
import type {Fact, Letter} from './Letter';

export type MailedNotice = Extract<
  Notice,
  {type: (typeof mailedTypes)[number]}
>;
type NoticeWith<Trait> = Extract<MailedNotice, Trait>;
type Wording = Pick<Letter, 'subject' | 'lead' | 'facts'> & {button: string};

function when({event}: MailedNotice, label: string, slot: Slot = event): Fact {
  return {
    label,
    value: formatSlot(slot, event.timeZone),
    note: formatZone(slot, event.timeZone),
  };
}

function where({event}: MailedNotice): Fact {
  return {label: 'Where', value: event.venueName};
}

function series({dates}: {dates: number}): Fact[] {
  const value = `This date and ${dates - 1} more`;
  return dates > 1 ? [{label: 'Weekly series', value}] : [];
}

function invitation(
  notice: NoticeWith<{type: 'invite'}>,
  sender: string,
): Wording {
  return {
    subject: `${sender} invited you to ${notice.event.title}`,
    lead: `${sender} invited you. Accept to take a spot.`,
    facts: [when(notice, 'When'), where(notice), ...series(notice)],
    button: 'Answer the invitation',
  };
}

function newTime(notice: NoticeWith<{change: 'time'}>): Wording {
  return {
    subject: `New time: ${notice.event.title}`,
    lead: 'The time of this event has changed.',
    facts: [
      when(notice, 'New time'),
      {...when(notice, 'Old time', notice.previous), isOutdated: true},
      where(notice),
      ...series(notice),
    ],
    button: 'See the event',
  };
}

function cancellation(notice: NoticeWith<{change: 'cancelled'}>): Wording {
  return {
    subject: `Cancelled: ${notice.event.title}`,
    lead: 'This event has been cancelled.',
    facts: [
      {...when(notice, 'Was planned for'), isOutdated: true},
      where(notice),
      ...series(notice),
      ...(notice.reason ? [{label: 'Reason', value: notice.reason}] : []),
    ],
    button: 'See the event',
  };
}

function seat(notice: MailedNotice): Wording {
  return {
    subject: `You have a spot: ${notice.event.title}`,
    lead: 'A spot opened up, so you are off the waiting list and registered. If you can’t make it, withdraw to pass it on.',
    facts: [when(notice, 'When'), where(notice)],
    button: 'See the event',
  };
}

export function noticeWording(
  notice: MailedNotice,
  actorName: string | null,
): Wording {
  switch (notice.type) {
    case 'invite':
      return invitation(notice, actorName || 'Someone');
    case 'event_changed':
      return notice.change === 'time' ? newTime(notice) : cancellation(notice);
    case 'seat_given':
      return seat(notice);
  }
}
