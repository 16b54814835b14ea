import type {ReactElement} from 'react';
import {DetailScreen} from '../layout/DetailScreen';
import {Text} from '../Text';
import {Skeleton} from './Skeleton';
import {SkeletonList} from './SkeletonList';

interface SkeletonDetailProps {
  title: string;
  onBack: () => void;
}

/** Holds the shape of a screen that opens with artwork. */
export function SkeletonDetail(props: SkeletonDetailProps): ReactElement {
  return (
    <DetailScreen {...props} artwork={<Skeleton className="flex-1" />}>
      <Text role="heading" variant="title" tone="quiet">
        {props.title}
      </Text>
      <SkeletonList count={3} />
    </DetailScreen>
  );
}
