import {limits} from '../limits';

interface ProblemKind {
  status: number;
  /** English, with i18next's {{placeholders}}, so the app can translate it. */
  message: string;
  /** The input that the message belongs beside. */
  field?: string;
}

const withStatus =
  (status: number) =>
  (message: string, field?: string): ProblemKind => ({status, message, field});
const unauthorized = withStatus(401);
const forbidden = withStatus(403);
const missing = withStatus(404);
const conflict = withStatus(409);
const invalid = withStatus(422);
const tooMany = withStatus(429);

const between = ({min, max}: {min: number; max: number}): string =>
  `${min} to ${max}`;

const general = {
  invalid_input: invalid('Something in the request is not valid.'),
  unreadable_text: invalid('This text has a character that cannot be shown.'),
  range_invalid: invalid(
    `Choose dates in order, at most ${limits.rangeDays} days apart.`,
  ),
  bounds_invalid: invalid('South must not lie above north.'),
  cursor_invalid: invalid('This is not a cursor of this list.', 'cursor'),
  time_zone_unknown: invalid('This is not an IANA time zone.'),
  request_id_reused: invalid(
    'This Idempotency-Key belongs to another request.',
  ),
  not_found: missing('This is no longer available.'),
  too_large: withStatus(413)(
    `A request can hold at most ${limits.bodyBytes} bytes.`,
  ),
  too_many_requests: tooMany('Too many tries. Wait a little and try again.'),
  server_failed: withStatus(500)('Something went wrong on our side.'),
  unavailable: withStatus(503)('Turnout is unavailable. Try again shortly.'),
  // No answer came, so these two have no HTTP status.
  unreachable: withStatus(0)('Turnout cannot be reached. Check your network.'),
  timed_out: withStatus(0)('This is taking too long. Try again.'),
};

const accounts = {
  signed_out: unauthorized('Sign in to go on.'),
  wrong_credentials: unauthorized('Wrong e-mail or password.', 'password'),
  wrong_password: unauthorized('That is not your password.', 'password'),
  account_suspended: forbidden('This account has been suspended.'),
  email_invalid: invalid('Enter a valid e-mail address.'),
  email_taken: conflict('This e-mail already has an account.', 'email'),
  password_missing: invalid('Enter your password.'),
  password_length: invalid(`Use ${between(limits.password)} characters.`),
  display_name_length: invalid(
    `Use ${between(limits.displayName)} characters.`,
  ),
  postal_code_unknown: invalid(
    'We do not know this postal code.',
    'homePostalCode',
  ),
  reset_code_invalid: invalid('This code is wrong or has expired.', 'code'),
  not_yourself: invalid('You cannot do this to yourself.'),
  report_note_length: invalid(
    `Use at most ${limits.reportNote.max} characters.`,
  ),
};

const attendance = {
  event_full: conflict('Event full'),
  event_not_full: conflict('There is a free spot, so you can register.'),
  event_cancelled: conflict('This event was cancelled.'),
  event_started: conflict('This event has already started.'),
  event_ended: conflict('This event has ended.'),
  removed_from_event: forbidden('The host removed you from this event.'),
  already_registered: conflict('You are already registered.'),
  not_registered: conflict('Register before you check in.'),
  not_checked_in: conflict('You are not checked in.'),
  already_checked_out: conflict('You have already checked out.'),
  check_in_not_open: conflict(
    `Check-in opens ${limits.checkInLeadMin} minutes before the start.`,
  ),
  checked_in_elsewhere: conflict('Check out of {{title}} first.'),
  not_at_venue: invalid('You need to be at the venue'),
  position_vague: invalid(
    'Your position is too vague. Turn on precise location or step outside.',
  ),
  position_stale: invalid('Your position is out of date. Try again.'),
  position_mocked: invalid('Turn off simulated location to check in.'),
};

const hosting = {
  title_length: invalid(`Use ${between(limits.title)} characters.`),
  description_length: invalid(
    `Use at most ${limits.description.max} characters.`,
  ),
  duration_range: invalid(`Choose ${between(limits.durationMin)} minutes.`),
  capacity_range: invalid(
    `Choose ${between(limits.capacity)} spots, or no limit.`,
  ),
  repeat_range: invalid(`Repeat for ${between(limits.repeatWeeks)} weeks.`),
  announcement_length: invalid(
    `Use ${between(limits.announcement)} characters.`,
  ),
  cancel_reason_length: invalid(
    `Use at most ${limits.cancelReason.max} characters.`,
  ),
  venue_restricted: forbidden('This venue is not open for hosting.'),
  not_club_manager: forbidden('Only the club’s managers can do this.'),
  not_club_venue: forbidden('Choose one of the club’s venues.', 'venueId'),
  not_organizer: forbidden('Only the host can do this.'),
  category_for_clubs: invalid(
    'Only clubs host home games and volunteering.',
    'category',
  ),
  club_event_private: invalid('Club events are open to all.', 'inviteOnly'),
  start_in_past: invalid('This time has already passed.', 'start'),
  start_too_far: invalid(
    `Events can be at most ${limits.weeksAhead} weeks ahead.`,
    'start',
  ),
  start_skipped_by_clocks: invalid(
    'This time does not exist at the venue: the clocks go forward then.',
    'start',
  ),
  overlap: conflict(
    'Overlaps {{title}}, {{hours}}. The next free time is {{nextFree}}.',
    'start',
  ),
  too_many_events: conflict(
    `You can host at most ${limits.upcomingEventsPerHost} upcoming events.`,
  ),
  schedule_frozen: conflict(
    'Time, duration and category are fixed once someone checks in or the event starts.',
    'start',
  ),
  capacity_below_head_count: conflict(
    '{{registered}} people are already registered.',
    'capacity',
  ),
  attendee_checked_in: conflict('They have already checked in.'),
  too_many_announcements: tooMany(
    `An event can have at most ${limits.announcementsPerEvent} announcements.`,
  ),
};

const inviting = {
  invitees_range: invalid(`Choose 1 to ${limits.inviteesAtOnce} people.`),
  too_many_invitations: tooMany(
    `You can send ${limits.invitationsPerDay} invitations a day.`,
  ),
  invitation_answered: conflict('This invitation has been answered.'),
  already_nudged: conflict('An invitation can be nudged once.'),
  link_code_invalid: invalid('A code has 10 letters and digits.'),
  link_unknown: missing('No invitation has this code.', 'code'),
  link_turned_off: missing('This link has been turned off.', 'code'),
};

const progress = {
  reward_claimed: conflict('You have already claimed this reward.'),
};

export const problems = {
  ...general,
  ...accounts,
  ...attendance,
  ...hosting,
  ...inviting,
  ...progress,
};

export type ProblemCode = keyof typeof problems;
export type ProblemDetails = Record<string, string | number>;

/** Why a rule says no. */
export interface Problem {
  code: ProblemCode;
  details?: ProblemDetails;
}

export function isProblemCode(text: string): text is ProblemCode {
  return Object.hasOwn(problems, text);
}

export function describeProblem({code, details}: Problem): string {
  return problems[code].message.replace(/{{(\w+)}}/g, (_, name: string) =>
    String(details?.[name]),
  );
}
