import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useMe} from '../hooks/useMe';
import {ProfileSetupScreen} from '../screens/account/ProfileSetupScreen';
import {MemberNavigator} from './MemberNavigator';

export function MemberApp(): ReactElement {
  const hasProfile = useMe().displayName !== '';

  return (
    <GestureHandlerRootView>
      {hasProfile ? <MemberNavigator /> : <ProfileSetupScreen />}
    </GestureHandlerRootView>
  );
}
