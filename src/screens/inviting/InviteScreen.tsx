import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function InviteScreen(): ReactElement {
  return <StackScreen title="Invite">{null}</StackScreen>;
}
