import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function CreateEventScreen(): ReactElement {
  return <StackScreen title="CreateEvent">{null}</StackScreen>;
}
