import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function PointHistoryScreen(): ReactElement {
  return <StackScreen title="PointHistory">{null}</StackScreen>;
}
