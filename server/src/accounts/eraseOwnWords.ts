import {mentionsName, namelessTitle} from '@turnout/contract';
import {sql} from 'kysely';
import type {UserContext} from '../context';

const noticedTitle = sql<string>`notice #>> '{event,title}'`;

/** Other titles stay, as the record of those who came. */
async function eraseNameFromTitles({db, userId}: UserContext): Promise<void> {
  const hosted = db.selectFrom('events').where('hostUserId', '=', userId);
  // Club news, which comes by the thousand, is left out of the index.
  const isAboutHosted = sql<boolean>`type <> 'club_event' and target_id in (
    select id::text from events where host_user_id = ${userId})`;
  const {displayName} = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  // A notice keeps the title that its event had at the time.
  const titles = await db
    .selectFrom('notifications')
    .select(noticedTitle.as('title'))
    .where(isAboutHosted)
    .union(hosted.select('title'))
    .execute();
  const named = titles
    .map(({title}) => title)
    .filter(title => mentionsName(title, displayName));
  if (named.length === 0) {
    return;
  }

  await db
    .updateTable('events')
    .set({title: namelessTitle})
    .where('hostUserId', '=', userId)
    .where('title', 'in', named)
    .execute();
  await db
    .updateTable('notifications')
    .set({
      notice: sql`jsonb_set(notice, '{event,title}', ${JSON.stringify(namelessTitle)})`,
    })
    .where(isAboutHosted)
    .where(noticedTitle, 'in', named)
    .execute();
}

/** Free text may name its author. */
export async function eraseOwnWords(context: UserContext): Promise<void> {
  const {db, userId} = context;
  await eraseNameFromTitles(context);
  await db
    .updateTable('events')
    .set({description: '', cancelReason: null})
    .where('hostUserId', '=', userId)
    .execute();
  await db
    .deleteFrom('notifications')
    .where(eb => eb.and({actorId: userId, type: 'announcement'}))
    .execute();
  await db
    .updateTable('notifications')
    .set({
      notice: sql`jsonb_set(notice, '{reason}', '""', create_if_missing => false)`,
    })
    .where(eb => eb.and({actorId: userId, type: 'event_changed'}))
    .execute();
}
