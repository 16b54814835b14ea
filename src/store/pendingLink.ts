import {createStoredStore} from './deviceStorage';

interface PendingLink {
  /** Within the app. */
  path: string | null;
  /** Set for an invite link, which waits on until the server has answered it. */
  inviteCode: string | null;
}

/** A link that waits for its reader to be signed in. */
export const usePendingLink = createStoredStore<PendingLink>('pendingLink', {
  path: null,
  inviteCode: null,
});

export function useIsInvited(): boolean {
  return usePendingLink(link => link.inviteCode !== null);
}

export function setPendingLink(
  path: string | null,
  inviteCode: string | null = null,
): void {
  usePendingLink.setState({path, inviteCode});
}

/** Lets go of an invite link, unless a newer link has taken its place. */
export function forgetInviteLink(code: string): void {
  if (usePendingLink.getState().inviteCode === code) {
    setPendingLink(null);
  }
}
