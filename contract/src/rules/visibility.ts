import {holdsSeat, type Standing} from './seats';

// Both rules also filter lists, so the server has each as SQL too. The API
// tests hold the two forms together.

interface Viewer extends Standing {
  isHost: boolean;
  /** Whether either has blocked the other. */
  blockedWithHost: boolean;
}

/**
 * A block hides a host's events, bar those that are part of one's own record.
 * An invite-only event is for its host and those invited or let in.
 */
export function canSee(event: {inviteOnly: boolean}, viewer: Viewer): boolean {
  const {registration, invitation} = viewer;
  if (viewer.blockedWithHost) {
    return holdsSeat(registration) || registration === 'no_show';
  }
  const wasLetIn = registration !== null && registration !== 'removed';
  return !event.inviteOnly || viewer.isHost || wasLetIn || invitation !== null;
}

/** Who hears an event's news: going, waiting, or invited with no answer. */
export function isConcerned({registration, invitation}: Standing): boolean {
  return (
    holdsSeat(registration) ||
    registration === 'waiting' ||
    invitation === 'pending'
  );
}
