import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function ProfileSetupScreen(): ReactElement {
  return <StackScreen title="ProfileSetup">{null}</StackScreen>;
}
