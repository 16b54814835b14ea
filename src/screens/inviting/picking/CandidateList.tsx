import type {Candidate} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/content/Card';
import {FoldedRows} from '../../../components/content/FoldedRows';
import {Tag} from '../../../components/content/Tag';
import {CheckMark} from '../../../components/forms/CheckMark';
import {PersonRow} from '../../people/PersonRow';
import type {Draft} from './useDraft';

interface CandidateListProps {
  people: Candidate[];
  draft: Draft;
}

export function CandidateList({
  people,
  draft,
}: CandidateListProps): ReactElement {
  return (
    <Card padding="rows">
      <FoldedRows shownAtFirst={20}>
        {people.map(person => (
          <CandidateRow key={person.id} person={person} draft={draft} />
        ))}
      </FoldedRows>
    </Card>
  );
}

function CandidateRow({
  person,
  draft,
}: {
  person: Candidate;
  draft: Draft;
}): ReactElement {
  const {t} = useTranslation();
  const {standing} = person;
  const isChosen = draft.has(person);

  if (standing && !isChosen && !draft.canTake(person)) {
    return (
      <PersonRow
        person={person}
        trailing={
          <Tag
            label={t(`inviting.pick.standing.${standing}`)}
            fill={standing === 'going' ? 'limeSoft' : 'hairline'}
          />
        }
      />
    );
  }
  return (
    <PersonRow
      person={person}
      role="checkbox"
      aria-checked={isChosen}
      trailing={<CheckMark checked={isChosen} />}
      onPress={() => draft.toggle([person])}
    />
  );
}
