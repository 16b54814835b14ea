import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useState, type ReactElement} from 'react';
import {useClearAlertsWhenSignedOut} from '../hooks/account/exit';
import {useSessionOfOtherTabs} from '../hooks/account/useSessionOfOtherTabs';
import {usePendingLink} from '../store/pendingLink';
import {queryClient} from '../store/queryCache';
import {useSession} from '../store/session';
import {persistenceFor} from '../store/storedCache';
import {GuestNavigator} from './GuestNavigator';
import {useKeepIncomingLinks} from './incomingLinks';
import {MemberGate} from './MemberGate';

function Session(): ReactElement {
  const token = useSession(session => session.token);
  useSessionOfOtherTabs();
  useKeepIncomingLinks();
  useClearAlertsWhenSignedOut();

  return (
    <PersistQueryClientProvider
      key={token}
      client={queryClient}
      persistOptions={persistenceFor(token)}>
      {token ? <MemberGate /> : <GuestNavigator />}
    </PersistQueryClientProvider>
  );
}

/** Shows the signed-in or the signed-out app, once the device has said which. */
export function SessionSwitch(): ReactElement | null {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    void Promise.all([useSession.restored, usePendingLink.restored]).then(() =>
      setRestored(true),
    );
  }, []);

  return isRestored ? <Session /> : null;
}
