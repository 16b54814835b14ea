import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function InviteLinkScreen(): ReactElement {
  return <StackScreen title="InviteLink">{null}</StackScreen>;
}
