import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function ResetPasswordScreen(): ReactElement {
  return <StackScreen title="ResetPassword">{null}</StackScreen>;
}
