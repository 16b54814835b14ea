import type {ReactElement} from 'react';
import {MeContext, useMeQuery} from '../hooks/useMe';
import {LaunchScreen} from '../screens/launch/LaunchScreen';
import {useMemberApp} from './useMemberApp';

/** Waits for the user and for the signed-in screens, side by side. */
export function MemberGate(): ReactElement {
  const me = useMeQuery();
  const code = useMemberApp();

  if (me.data && code.data) {
    return (
      <MeContext value={me.data}>
        <code.data.MemberApp />
      </MeContext>
    );
  }
  return <LaunchScreen read={me.data ? code : me} />;
}
