import {seatStates} from '@turnout/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';

// Who may see what is a filter on lists too, so it is SQL. These fragments read
// the table `events` under that name.

/** A user id, or SQL that yields one. */
export type UserRef = string | Expression<unknown>;

export const seatStateList = sql`(${sql.join(seatStates.map(state => sql.lit(state)))})`;

/** Everyone whom the user has blocked or is blocked by. */
export function blockedWith(user: UserRef): RawBuilder<string> {
  return sql`(select blocked_user_id from blocks where blocks.user_id = ${user}
    union all select blocks.user_id from blocks where blocked_user_id = ${user})`;
}

export function organizedBy(user: UserRef): RawBuilder<boolean> {
  return sql`(events.host_user_id is not distinct from ${user} or exists (
    select from club_managers
    where club_id = events.host_club_id and club_managers.user_id = ${user}))`;
}

function registrationStateOf(user: UserRef): RawBuilder<string | null> {
  return sql`(select own.state from registrations own
    where own.event_id = events.id and own.user_id = ${user})`;
}

/**
 * A block hides a host's events, bar those that are part of one's own record.
 * An invite-only event is for its host and those invited or let in.
 */
export function visibleTo(user: UserRef): RawBuilder<boolean> {
  return sql`(case
    when events.host_user_id in ${blockedWith(user)} then
      ${registrationStateOf(user)} not in ('withdrawn', 'waiting', 'removed')
    when not events.invite_only or events.host_user_id = ${user} then true
    else ${registrationStateOf(user)} <> 'removed' or (
      select true from invitations own
      where own.event_id = events.id and own.to_user_id = ${user})
    end is true)`;
}
