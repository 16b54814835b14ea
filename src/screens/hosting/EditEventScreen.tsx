import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function EditEventScreen(): ReactElement {
  return <StackScreen title="EditEvent">{null}</StackScreen>;
}
