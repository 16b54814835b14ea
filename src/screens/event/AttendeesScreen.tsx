import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function AttendeesScreen(): ReactElement {
  return <StackScreen title="Attendees">{null}</StackScreen>;
}
