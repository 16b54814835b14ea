import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function CreateClubEventScreen(): ReactElement {
  return <StackScreen title="CreateClubEvent">{null}</StackScreen>;
}
