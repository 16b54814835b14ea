import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table time_zones (name text primary key);
    insert into time_zones
      select name from pg_timezone_names
      -- Not every phone knows the old aliases, such as US/Eastern.
      where name ~ '^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/)';
    comment on table time_zones is 'The IANA names that a venue may use.';

    create table clubs (
      id uuid primary key default gen_random_uuid(),
      name filled_text not null,
      description text not null default '',
      lat latitude not null,
      lng longitude not null
    );
    comment on table clubs is 'Clubs that users can follow. Its position sorts the list.';

    create table club_managers (
      club_id uuid not null references clubs on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (club_id, user_id)
    );
    create index on club_managers (user_id);
    comment on table club_managers is 'Who may publish, edit and cancel a club''s events.';

    create table follows (
      club_id uuid not null references clubs on delete cascade,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null default now(),
      primary key (club_id, user_id)
    );
    create index on follows (user_id);

    create table venues (
      id uuid primary key default gen_random_uuid(),
      name filled_text not null,
      type text not null check (type in ('street_pitch', 'club_ground', 'park', 'hall')),
      lat latitude not null,
      lng longitude not null,
      address_text text not null,
      allows_user_events boolean not null default false,
      time_zone text not null references time_zones,
      club_id uuid references clubs,
      archived boolean not null default false
    );
    create index venues_position on venues (lat, lng) where not archived;
    create index on venues (club_id) where club_id is not null;
    create index venues_archived on venues (id) where archived;
    comment on table venues is 'Places on the map.';
    comment on column venues.allows_user_events is 'Whether any user may host here.';
    comment on column venues.time_zone is 'An IANA name, such as America/Chicago.';
    comment on column venues.club_id is 'The club whose managers may publish events here.';
    comment on column venues.archived is 'Set to true to take the venue off the map. The server then cancels its future events.';
  `.execute(db);
}
