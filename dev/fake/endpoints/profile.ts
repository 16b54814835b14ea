import {
  groupBySeries,
  homeAt,
  mentionsName,
  namelessTitle,
  phaseOf,
  postalLookupKeys,
  refuse,
  type PostalPlace,
} from '@turnout/contract';
import {cancelDates} from '../cancelDates';
import type {Context, Handlers, UserContext} from '../context';
import {byStart} from '../ordering';
import {leaveEvent} from '../seats';
import {requirePassword} from './auth';

function lookUp({db}: Context, typed: string): PostalPlace | undefined {
  const places = db.postalCodes.all();
  return postalLookupKeys(typed).flatMap(key =>
    places.filter(({code}) => postalLookupKeys(code)[0] === key),
  )[0];
}

/** What the server's foreign keys do when a user's row goes. */
function cascade({db, userId}: UserContext): void {
  const owned = [
    db.sessions,
    db.resetCodes,
    db.requestResults,
    db.blocks,
    db.reports,
    db.clubManagers,
    db.follows,
    db.registrations,
    db.invitationSends,
    db.pointEntries,
    db.earnedRewards,
    db.trophies,
    db.notifications,
  ];
  owned.forEach(table => table.remove({userId}));
  db.blocks.remove({blockedUserId: userId});
  db.reports.remove({reporterId: userId});
  db.announcements.remove({authorId: userId});
  db.invitations.remove({fromUserId: userId});
  db.invitations.remove({toUserId: userId});
  db.inviteLinks.remove({senderId: userId});
  db.events.update({hostUserId: userId}, {hostUserId: null});
  db.notifications.update({actorId: userId}, {actorId: null});
  db.users.remove({id: userId});
}

function eraseNameFromTitles({db, user}: UserContext): void {
  for (const event of db.events.all({hostUserId: user.id})) {
    const noticed = db.notifications
      .all({targetId: event.id})
      .flatMap(({notice}) => ('event' in notice ? notice.event : []));
    for (const titled of [event, ...noticed]) {
      if (mentionsName(titled.title, user.displayName)) {
        titled.title = namelessTitle;
      }
    }
  }
}

function eraseOwnWords(context: UserContext): void {
  const {db, userId} = context;
  eraseNameFromTitles(context);
  db.events.update({hostUserId: userId}, {description: '', cancelReason: null});
  db.notifications.remove(
    {actorId: userId},
    ({notice}) => notice.type === 'announcement',
  );
  for (const row of db.notifications.all({actorId: userId})) {
    if ('reason' in row.notice) {
      row.notice = {...row.notice, reason: ''};
    }
  }
}

export const profileHandlers = {
  getConfig: ({config}) => config,

  getMe: ({user}) => user,

  findPostalCode: (context, {query}) => ({
    match: lookUp(context, query.code) ?? null,
  }),

  updateMe(context, {body: {homePostalCode: typed, ...changes}}) {
    const place = typed
      ? (lookUp(context, typed) ?? refuse('postal_code_unknown'))
      : null;
    const home = typed === undefined ? {} : homeAt(place);
    context.db.users.update({id: context.userId}, {...changes, ...home});
    return context.user;
  },

  deleteMe(context, {body}) {
    const {db, userId, now} = context;
    requirePassword(context, body.password);
    const calledOff = db.events
      .all({hostUserId: userId})
      .filter(event => phaseOf(event, now) === 'upcoming');
    for (const dates of groupBySeries(byStart(calledOff))) {
      cancelDates(context, dates, userId);
    }
    for (const {eventId} of db.registrations.all({userId})) {
      leaveEvent(context, db.events.get({id: eventId}), userId);
    }
    eraseOwnWords(context);
    cascade(context);
  },
} satisfies Partial<Handlers>;
