import type {Person} from '@turnout/contract';
import type {ComponentProps, ReactElement} from 'react';
import {InfoRow} from '../../components/content/InfoRow';
import {Avatar} from '../../components/people/Avatar';
import {personFacts} from './personFacts';

interface PersonRowProps extends Omit<ComponentProps<typeof InfoRow>, 'title'> {
  person: Person & {gamesTogether?: number};
}

/** A face and a name, with what tells namesakes apart. */
export function PersonRow({person, ...row}: PersonRowProps): ReactElement {
  return (
    <InfoRow
      title={person.displayName}
      subtitle={personFacts(person)}
      leading={<Avatar avatarId={person.avatarId} />}
      {...row}
    />
  );
}
