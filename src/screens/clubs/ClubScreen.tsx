import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function ClubScreen(): ReactElement {
  return <StackScreen title="Club">{null}</StackScreen>;
}
