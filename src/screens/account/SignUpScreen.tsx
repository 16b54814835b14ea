import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function SignUpScreen(): ReactElement {
  return <StackScreen title="SignUp">{null}</StackScreen>;
}
