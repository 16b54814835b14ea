import {celebratedTypes, wholeList} from '@turnout/contract';
import type {Handlers, Reply} from '../context';
import {inserted, paginate} from '../ordering';
import type {Row, Store} from '../store';

export function describeNotification(
  db: Store,
  row: Row<'notifications'>,
): Reply<'listNotifications'>['items'][number] {
  const actor = row.actorId ? db.users.get({id: row.actorId}) : null;
  return {...row, ...row.notice, actor};
}

export const notificationHandlers = {
  listNotifications({db, userId}, {query}) {
    const own = db.notifications.all({userId});
    const {items, nextCursor} = paginate(own, inserted, 'desc', query);
    return {
      items: items.map(row => describeNotification(db, row)),
      nextCursor,
      unreadCount: own.filter(({read}) => !read).length,
    };
  },

  markRead({db, userId}, {params: {id}}) {
    db.notifications.get({id, userId}).read = true;
  },

  markAllRead: ({db, userId}) =>
    db.notifications.update({userId}, {read: true}),

  listCelebrations: ({db, userId}) =>
    wholeList(
      db.notifications
        .all({userId, celebrated: false})
        .filter(({notice}) => celebratedTypes.includes(notice.type))
        .map(row => describeNotification(db, row)),
    ),

  markCelebrated({db, userId}, {params: {id}}) {
    db.notifications.get({id, userId}).celebrated = true;
  },
} satisfies Partial<Handlers>;
