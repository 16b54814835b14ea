import {
  holdsSeat,
  inviteProblem,
  openLinkProblem,
  readCode,
  refuse,
  refuseIf,
  type AttemptKind,
  type Link,
} from '@turnout/contract';
import {countFailure} from '../attempts';
import type {Context, Handlers, UserContext} from '../context';
import {
  areBlocked,
  isOrganizer,
  placed,
  standingAt,
  visibleEvent,
} from '../eventRows';
import {randomCode} from '../randomCode';
import type {Row} from '../store';

type LinkRow = Row<'inviteLinks'>;

function withUrl({publicUrl}: Context, {code}: LinkRow): Link {
  return {code, url: `${publicUrl}/i/${code}`};
}

function ownLinks(
  context: UserContext,
  id: string,
): Pick<LinkRow, 'eventId' | 'senderId'> {
  return {eventId: visibleEvent(context, id).id, senderId: context.userId};
}

function findLink(
  context: Context,
  typed: string,
  limit: AttemptKind,
  key = '',
): LinkRow {
  const {inviteLinks, users} = context.db;
  const link = countFailure(
    context,
    limit,
    key,
    () => inviteLinks.find({code: readCode(typed)}) ?? refuse('link_unknown'),
  );
  const isOff = link.turnedOff || users.get({id: link.senderId}).suspended;
  return isOff ? refuse('link_turned_off') : link;
}

export const linkHandlers = {
  getLink(context, {params}) {
    const links = context.db.inviteLinks.all(ownLinks(context, params.id));
    const live = links.find(link => !link.turnedOff);
    return live
      ? {link: withUrl(context, live), turnedOff: false}
      : {link: null, turnedOff: links.length > 0};
  },

  createLink(context, {params, body}) {
    const {inviteLinks} = context.db;
    const event = visibleEvent(context, params.id);
    refuseIf(inviteProblem(event, isOrganizer(context, event), context.now));
    const own = ownLinks(context, event.id);
    if (body.replace) {
      inviteLinks.update(own, {turnedOff: true});
    }
    const live = inviteLinks.find({...own, turnedOff: false});
    return withUrl(
      context,
      live ?? inviteLinks.insert({...own, code: randomCode()}),
    );
  },

  turnOffLink(context, {params}) {
    context.db.inviteLinks.update(ownLinks(context, params.id), {
      turnedOff: true,
    });
  },

  previewLink(context, {params}) {
    const {events, users} = context.db;
    const {code, eventId, senderId} = findLink(
      context,
      params.code,
      'linkCodeByAddress',
    );
    const event = placed(context, events.get({id: eventId}));
    return {code, event, venue: event.venue, from: users.get({id: senderId})};
  },

  openLink(context, {params}) {
    const {db, userId, now} = context;
    const {eventId, senderId} = findLink(
      context,
      params.code,
      'linkCodeByUser',
      userId,
    );
    const event = db.events.get({id: eventId});
    const insiders = [senderId, event.hostUserId];
    const standing = standingAt(context, eventId, userId);
    const isBlocked = insiders.some(id => areBlocked(context, userId, id));
    refuseIf(openLinkProblem(event, {...standing, isBlocked}, now));

    const own = {eventId, toUserId: userId};
    if (standing.invitation) {
      return db.invitations.get(own);
    }
    return holdsSeat(standing.registration) || insiders.includes(userId)
      ? {eventId}
      : db.invitations.insert({...own, fromUserId: senderId});
  },
} satisfies Partial<Handlers>;
