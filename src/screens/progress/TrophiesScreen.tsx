import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function TrophiesScreen(): ReactElement {
  return <StackScreen title="Trophies">{null}</StackScreen>;
}
