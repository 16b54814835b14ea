import type {Earning, Registration} from '@turnout/contract';
import {sql, type RawBuilder} from 'kysely';
import {isoText} from '../db/json';
import type {UserRef} from '../events/visibility';

// A user's own part in the row of `events` at hand.

function ownRegistration<Value>(
  user: UserRef,
  value: RawBuilder<Value>,
): RawBuilder<Value | null> {
  return sql`(select ${value} from registrations own
    where own.event_id = events.id and own.user_id = ${user})`;
}

const waitingPlace = sql<number | null>`case when own.state = 'waiting' then (
  select count(*)::int from registrations ahead
  where ahead.event_id = own.event_id and ahead.state = 'waiting' and ahead.seq <= own.seq) end`;

export function waitingPlaceOf(user: UserRef): RawBuilder<number | null> {
  return ownRegistration(user, waitingPlace);
}

export function registrationJson(
  user: UserRef,
): RawBuilder<Registration | null> {
  return ownRegistration(
    user,
    sql<Registration>`json_build_object(
      'state', own.state, 'minutes', own.minutes, 'waitingPlace', ${waitingPlace},
      'checkInAt', ${isoText('own.check_in_at')},
      'checkOutAt', ${isoText('own.check_out_at')})`,
  );
}

export function earningsJson(user: UserRef): RawBuilder<Earning[]> {
  return sql`to_json(array(
    select json_build_object('kind', kind, 'amount', amount) from point_entries own
    where own.event_id = events.id and own.user_id = ${user}
    order by kind = 'influence'))`;
}
