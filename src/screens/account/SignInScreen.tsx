import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function SignInScreen(): ReactElement {
  return <StackScreen title="SignIn">{null}</StackScreen>;
}
