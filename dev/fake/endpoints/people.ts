import {
  foldText,
  holdsSeat,
  limits,
  matchesMidWord,
  userCategories,
  wholeList,
  type Candidate,
} from '@turnout/contract';
import type {Handlers, UserContext} from '../context';
import {
  areBlocked,
  guestsOf,
  isOrganizer,
  placed,
  standingAt,
  visibleEvent,
  type EventRow,
  type Guest,
} from '../eventRows';
import {byStart} from '../ordering';
import type {Row} from '../store';

function nameMatches(name: string, typed: string): boolean {
  const text = foldText(typed);
  return ` ${foldText(name)}`.includes(
    matchesMidWord(text) ? text : ` ${text}`,
  );
}

function isFindable(
  context: UserContext,
  {id, suspended}: Row<'users'>,
): boolean {
  return (
    id !== context.userId &&
    !suspended &&
    !areBlocked(context, context.userId, id)
  );
}

function gamesOf({db, userId}: UserContext): EventRow[] {
  const completed = db.registrations
    .all({userId, state: 'completed'})
    .map(({eventId}) => db.events.get({id: eventId}))
    .filter(({category}) => userCategories.includes(category));
  return byStart(completed).slice(-limits.gamesRemembered);
}

function playersOf(context: UserContext, game: EventRow): Guest[] {
  return guestsOf(context, game.id, 'going').filter(
    ({id, state}) => state === 'completed' && id !== context.userId,
  );
}

function gameCounter(context: UserContext): (id: string) => number {
  const appearances = gamesOf(context).flatMap(game =>
    playersOf(context, game),
  );
  return id => appearances.filter(player => player.id === id).length;
}

function standingOf(
  context: UserContext,
  event: EventRow,
  id: string,
): Candidate['standing'] {
  if (holdsSeat(standingAt(context, event.id, id).registration)) {
    return 'going';
  }
  const sent = context.db.invitations.find({eventId: event.id, toUserId: id});
  const mayKnow =
    sent?.fromUserId === context.userId || isOrganizer(context, event);
  return sent && mayKnow ? 'invited' : null;
}

/** Everyone whom the user may come across, most games together first. */
function candidatesFor(context: UserContext, eventId?: string): Candidate[] {
  const event = eventId && visibleEvent(context, eventId);
  const gamesWith = gameCounter(context);
  return context.db.users
    .all()
    .filter(user => isFindable(context, user))
    .map(user => ({
      ...user,
      gamesTogether: gamesWith(user.id),
      standing: event ? standingOf(context, event, user.id) : null,
    }))
    .sort(
      (a, b) =>
        b.gamesTogether - a.gamesTogether ||
        a.displayName.localeCompare(b.displayName),
    );
}

export const peopleHandlers = {
  searchPeople: (context, {query}) =>
    wholeList(
      candidatesFor(context, query.eventId)
        .filter(({displayName}) => nameMatches(displayName, query.q))
        .slice(0, limits.nameSearchResults),
    ),

  listTeammates: (context, {query}) =>
    wholeList(
      candidatesFor(context, query.eventId)
        .filter(({gamesTogether}) => gamesTogether > 0)
        .slice(0, limits.pageSize.max),
    ),

  listPastGames(context) {
    const {db, userId} = context;
    const hosted = db.events.all({hostUserId: userId, status: 'finished'});
    const games = byStart([...new Set([...gamesOf(context), ...hosted])])
      .reverse()
      .map(game => ({
        ...placed(context, game),
        players: playersOf(context, game)
          .filter(player => isFindable(context, player))
          .slice(0, limits.inviteesAtOnce),
      }))
      .filter(({players}) => players.length > 0);
    return wholeList(games.slice(0, limits.pastGames));
  },

  getPerson(context, {params: {id}}) {
    const {db, userId} = context;
    return {
      ...db.users.get({id}),
      gamesTogether: gameCounter(context)(id),
      trophies: db.trophies.all({userId: id}),
      blocked: db.blocks.has({userId, blockedUserId: id}),
    };
  },
} satisfies Partial<Handlers>;
