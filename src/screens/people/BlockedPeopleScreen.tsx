import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function BlockedPeopleScreen(): ReactElement {
  return <StackScreen title="BlockedPeople">{null}</StackScreen>;
}
