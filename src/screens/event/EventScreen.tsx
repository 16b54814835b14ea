import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function EventScreen(): ReactElement {
  return <StackScreen title="Event">{null}</StackScreen>;
}
