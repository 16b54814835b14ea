import {limits, refuse} from '@turnout/contract';
import {sql} from 'kysely';
import {earningsJson, registrationJson} from '../attendance/json';
import type {UserContext} from '../context';
import {
  eventSummaryFields,
  isoText,
  personFields,
  personJson,
  venueJson,
} from '../db/json';
import {preparedJson, type JsonText} from '../db/prepared';
import {concerns} from './audience';
import {organizedBy, seatStateList, visibleTo} from './visibility';

const reader = sql`$2::uuid`;

const attendees = sql`array(
  select json_build_object(${personFields},
    'state', case when access.organizes then seat.state end)
  from (
    select user_id, state, seq from registrations
    where event_id = events.id and state in ${seatStateList}
    order by seq limit ${sql.lit(limits.attendeesInDetail)}
  ) seat join users person on person.id = seat.user_id
  order by seat.seq)`;

const waitingCount = sql`(
  select count(*) from registrations where event_id = events.id and state = 'waiting')`;

// The inner `events` hides the outer, whose columns come in through `this`.
const laterDates = sql`(
  select count(*) from (select events.series_id, events.start) this
  join events on events.series_id = this.series_id and events.start > this.start
  where events.status = 'scheduled' and ${visibleTo(reader)})`;

const announcements = sql`array(
  select json_build_object('id', id, 'text', text, 'createdAt', ${isoText('created_at')})
  from announcements
  where event_id = events.id
    and (access.organizes or ${concerns(sql`announcements.event_id`, reader)})
  order by seq desc)`;

const organizerView = sql`case when access.organizes then (
  select json_build_object(
    'checkedInCount', count(check_in_at),
    'othersCompleted', count(minutes) filter (where user_id is distinct from events.host_user_id))
  from registrations where event_id = events.id) end`;

const myInvitation = sql`(
  select json_build_object('id', id, 'state', state, 'from', ${personJson(sql`from_user_id`)})
  from invitations where event_id = events.id and to_user_id = ${reader})`;

const myClash = sql`case when events.status = 'scheduled' then (
  select json_build_object('id', other.id, 'title', other.title)
  from registrations join events other on other.id = event_id
  where user_id = ${reader} and state in ('registered', 'checked_in')
    and other.id <> events.id and other.status = 'scheduled'
    and (other.start, other.ends_at) overlaps (events.start, events.ends_at)
  order by other.start limit 1) end`;

const readDetail = preparedJson(
  'event',
  sql`
    select json_build_object(${eventSummaryFields},
      'description', events.description,
      'venueId', events.venue_id,
      'venue', ${venueJson},
      'hostUserId', events.host_user_id,
      'hostClubId', events.host_club_id,
      'hostUser', ${personJson(sql`events.host_user_id`)},
      'hostClubName', (select name from clubs where id = events.host_club_id),
      'seriesId', events.series_id,
      'laterDates', ${laterDates},
      'cancelReason', events.cancel_reason,
      'attendees', ${attendees},
      'waitingCount', ${waitingCount},
      'announcements', ${announcements},
      'organizer', ${organizerView},
      'myRegistration', ${registrationJson(reader)},
      'myInvitation', ${myInvitation},
      'myPoints', ${earningsJson(reader)},
      'myClash', ${myClash}
    )::text as json
    from events join venues on venues.id = events.venue_id,
      -- OFFSET 0 has this worked out once, not at each use.
      lateral (select ${organizedBy(reader)} as organizes offset 0) access
    where events.id = $1 and ${visibleTo(reader)}`,
);

export async function readEvent(
  context: UserContext,
  id: string,
): Promise<JsonText> {
  return (
    (await readDetail(context.db, [id, context.userId])) ?? refuse('not_found')
  );
}

/** A route that acts on the event in its path, then answers with that event. */
export function thenReadEvent<Input extends {params: {id: string}}>(
  act: (context: UserContext, input: Input) => Promise<void>,
): {
  run(context: UserContext, input: Input): Promise<string>;
  read: typeof readEvent;
} {
  return {
    run: async (context, input) => {
      await act(context, input);
      return input.params.id;
    },
    read: readEvent,
  };
}
