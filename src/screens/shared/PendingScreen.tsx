import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StackScreen} from '../../components/layout/StackScreen';
import {Pending, type PendingProps} from './Pending';

interface PendingScreenProps extends Pick<PendingProps, 'read'> {
  title: string;
}

/** Stands in for a whole stack screen until its read has data. */
export function PendingScreen({title, read}: PendingScreenProps): ReactElement {
  const {goBack} = useNavigation();

  return (
    <StackScreen title={title} onBack={goBack}>
      <Pending read={read} onBack={goBack} />
    </StackScreen>
  );
}
