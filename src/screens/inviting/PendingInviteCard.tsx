import {lazy, Suspense, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {usePendingLink} from '../../store/pendingLink';
import {InviteNotice} from './opening/InviteNotice';

// Its time zones and avatars would slow down every other visit to Sign-in.
const InvitePreview = lazy(async () => ({
  default: (await import('./opening/InvitePreview')).InvitePreview,
}));

/** Reminds someone who is not signed in yet what they came for. */
export function PendingInviteCard(): ReactElement | null {
  const code = usePendingLink(link => link.inviteCode);
  if (!code) {
    return null;
  }
  return (
    <ErrorBoundary fallback={<InviteNotice />}>
      <Suspense fallback={<InviteNotice />}>
        <InvitePreview code={code} />
      </Suspense>
    </ErrorBoundary>
  );
}
