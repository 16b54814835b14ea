import type {ReactElement} from 'react';
import {useAnnouncement} from '../feedback/useAnnouncement';
import {Text} from '../Text';

/** An error under its control, which a screen reader says as it appears. */
export function ErrorLine({message}: {message: string}): ReactElement {
  useAnnouncement(message);

  return (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  );
}
