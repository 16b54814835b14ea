import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function ChangePasswordScreen(): ReactElement {
  return <StackScreen title="ChangePassword">{null}</StackScreen>;
}
