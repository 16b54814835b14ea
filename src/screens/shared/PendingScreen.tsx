import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {SkeletonDetail} from '../../components/feedback/SkeletonDetail';
import {StackScreen} from '../../components/layout/StackScreen';
import {Pending, type PendingProps} from './Pending';

interface PendingScreenProps extends Pick<PendingProps, 'read'> {
  title: string;
  opensWithArtwork?: boolean;
}

/** Stands in for a whole stack screen until its read has data. */
export function PendingScreen({
  title,
  read,
  opensWithArtwork = false,
}: PendingScreenProps): ReactElement {
  const {goBack} = useNavigation();

  if (opensWithArtwork && !read.error) {
    return <SkeletonDetail title={title} onBack={goBack} />;
  }
  return (
    <StackScreen title={title} onBack={goBack}>
      <Pending read={read} onBack={goBack} />
    </StackScreen>
  );
}
