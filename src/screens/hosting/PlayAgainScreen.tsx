import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function PlayAgainScreen(): ReactElement {
  return <StackScreen title="PlayAgain">{null}</StackScreen>;
}
