import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';

export function DeleteAccountScreen(): ReactElement {
  return <StackScreen title="DeleteAccount">{null}</StackScreen>;
}
