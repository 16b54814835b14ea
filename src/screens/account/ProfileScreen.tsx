import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function ProfileScreen(): ReactElement {
  return <StackScreen title="Profile">{null}</StackScreen>;
}
