-- Rows as release 1.0.0 wrote them. The file is named after that release's last
-- migration and, like it, never changes.
\set ana '''00000000-0000-4000-8000-000000000001'''
\set bo '''00000000-0000-4000-8000-000000000002'''
\set cy '''00000000-0000-4000-8000-000000000003'''
\set club '''00000000-0000-4000-8000-000000000004'''
\set court '''00000000-0000-4000-8000-000000000005'''
\set upcoming '''00000000-0000-4000-8000-000000000006'''
\set then '''2027-02-20T22:00Z'''
\set later '''2027-03-02T12:00Z'''
-- Of "released password".
\set hash '''$argon2id$v=19$m=19456,t=2,p=1$P10P6/LiWgO1N7XFk+dC6g$w6cm09H2pc9v5AfRns7J82Gy389+Rba0zAOGZTdQ9ZQ'''

insert into users (id, email, password_hash, email_confirmed, display_name, avatar_id, home_postal_code, home_lat, home_lng, play_points, level) values
  (:ana, 'ana@example.org', :hash, true, 'Ana Peña 🏑', 7, '00100', 60.17, 24.93, 1200, 3),
  (:bo, 'bo@example.org', :hash, false, 'Bo', 0, null, null, null, 0, 1),
  (:cy, 'cy@example.org', :hash, false, 'Cy', 23, null, null, null, 0, 1);
-- Of "released-token".
insert into sessions values ('UzrszLS2t8o-I-VrbL6pJJXtHqWz4i3QGZPzyX9l3ec', :ana, :then);
insert into reset_codes values (:bo, 'code hash', 1, :later);
insert into email_confirmations values ('token hash', :bo, :later);
insert into request_results values (:bo, 'key hash', 'request hash', 'null', :later);
insert into blocks values (:ana, :cy);
insert into reports (reporter_id, user_id, reason, note, created_at) values (:ana, :cy, 'spam', 'Adverts', :then);

truncate postal_codes;
insert into postal_codes values ('00100', 'Helsinki', 60.17, 24.93);
insert into clubs values (:club, 'Töölö FBC', 'Floorball for all.', 60.18, 24.92);
insert into club_managers values (:club, :bo);
insert into follows values (:club, :ana, :then);
insert into venues values (:court, 'Töölö Court', 'street_pitch', 60.18, 24.92, 'Urheilukatu 1', true, 'Europe/Helsinki', :club);

insert into events (venue_id, host_club_id, title, category, start, duration_min, registered_count, status)
  select :court, :club, 'Camp', 'training', start, 240, 1, 'finished'
  from generate_series(timestamptz '2027-02-16T18:00Z', '2027-02-20T18:00Z', '24 hours') as start;
insert into registrations (event_id, user_id, state, check_in_at, check_out_at, minutes)
  select id, :ana, 'completed', start, ends_at, 240 from events;
insert into point_entries (event_id, user_id, kind, amount, created_at)
  select id, :ana, 'play', 240, ends_at from events;

insert into events (id, venue_id, host_user_id, title, category, start, duration_min, capacity, registered_count, invite_only)
  values (:upcoming, :court, :bo, 'Friends only', 'play', '2027-03-09T16:00Z', 60, 6, 1, true);
insert into registrations (event_id, user_id, state) values (:upcoming, :bo, 'registered');
insert into announcements (event_id, author_id, text, created_at) values (:upcoming, :bo, 'Bring a stick', :then);
insert into invitations (event_id, from_user_id, to_user_id) values (:upcoming, :bo, :ana);
insert into invitation_sends values (:bo, 1, :later);
insert into invite_links values ('K7M2Q-X9TBD', :upcoming, :bo);

update rewards set title = 'Home game ticket', image_id = 'ticket' where level = 2;
insert into earned_rewards values (:ana, 2, :then, 'H4R8N-2W6ZC', 'Home game ticket', '', 'ticket');
insert into earned_rewards values (:ana, 3);
insert into trophies values (:ana, 'player', 'bronze', :then);
insert into notifications (user_id, batch_id, target_id, notice, created_at)
  values (:ana, gen_random_uuid(), '2', '{"type": "level_up", "level": 2}', :then);
