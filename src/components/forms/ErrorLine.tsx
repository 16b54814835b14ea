import type {ReactElement} from 'react';
import {useAnnouncement} from '../feedback/useAnnouncement';
import {Text} from '../Text';

/** The error of a control that is not a `Field`. */
export function ErrorLine({message}: {message: string}): ReactElement {
  useAnnouncement(message);

  return (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  );
}
