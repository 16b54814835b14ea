import type {Person} from '@turnout/contract';
import type {PropsWithChildren, ReactElement} from 'react';
import {Card} from '../../components/content/Card';
import {Sheet} from '../../components/sheets/Sheet';
import {usePersonCard} from '../../hooks/people';
import {useMe} from '../../hooks/useMe';
import {BlockRow} from './BlockRow';
import {PersonSummary} from './PersonSummary';
import {ReportRow} from './ReportRow';

interface PersonSheetProps extends PropsWithChildren {
  /** Null while closed. */
  person: Person | null;
  onClose(): void;
}

/** A person's card. Its children are further rows of actions. */
export function PersonSheet({
  person,
  onClose,
  children,
}: PersonSheetProps): ReactElement {
  return (
    <Sheet
      open={person !== null}
      title={person?.displayName ?? ''}
      onClose={onClose}>
      {person && (
        <Content key={person.id} person={person}>
          {children}
        </Content>
      )}
    </Sheet>
  );
}

function Content({
  person,
  children,
}: PropsWithChildren<{person: Person}>): ReactElement {
  const card = usePersonCard(person.id);
  const isOther = useMe().id !== person.id;

  return (
    <>
      <PersonSummary person={person} card={card} />
      {(isOther || children) && (
        <Card padding="rows">
          {children}
          {isOther && (
            <>
              <BlockRow
                person={person}
                isBlocked={card.data?.blocked ?? false}
              />
              <ReportRow personId={person.id} />
            </>
          )}
        </Card>
      )}
    </>
  );
}
