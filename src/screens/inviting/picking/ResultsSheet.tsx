import type {InviteOutcome, Person} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/content/Card';
import {FoldedRows} from '../../../components/content/FoldedRows';
import {Tag} from '../../../components/content/Tag';
import {CheckIcon} from '../../../components/icons/icons';
import {Sheet} from '../../../components/sheets/Sheet';
import {PersonRow} from '../../people/PersonRow';

export interface PersonResult {
  person: Person;
  result: InviteOutcome;
}

interface ResultsSheetProps {
  /** Empty while closed. */
  results: PersonResult[];
  onClose(): void;
  onSeeAnswers(): void;
  /** Runs once the sheet has gone, so it may leave the screen. */
  onDone(): void;
}

export function ResultsSheet({
  results,
  onClose,
  onSeeAnswers,
  onDone,
}: ResultsSheetProps): ReactElement {
  const {t} = useTranslation();
  const [isDone, setDone] = useState(false);
  const sent = results.filter(({result}) => result === 'invited');
  const skipped = results.filter(({result}) => result !== 'invited');

  return (
    <Sheet
      open={results.length > 0 && !isDone}
      title={t('inviting.results.title', {count: sent.length})}
      onClose={onClose}
      onClosed={() => isDone && onDone()}>
      <Card padding="rows">
        <FoldedRows shownAtFirst={Math.max(6, skipped.length)}>
          {[...skipped, ...sent].map(row => (
            <ResultRow key={row.person.id} {...row} />
          ))}
        </FoldedRows>
      </Card>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2 pt-2">
        <Button
          variant="outline"
          className="grow"
          label={t('inviting.seeAnswers')}
          onPress={() => {
            onClose();
            onSeeAnswers();
          }}
        />
        <Button
          className="grow"
          label={t('common.done')}
          onPress={() => setDone(true)}
        />
      </View>
    </Sheet>
  );
}

function ResultRow({person, result}: PersonResult): ReactElement {
  const {t} = useTranslation();

  return result === 'invited' ? (
    <PersonRow
      person={person}
      trailing={
        <Tag
          fill="limeSoft"
          icon={CheckIcon}
          label={t('inviting.results.invited')}
        />
      }
    />
  ) : (
    <PersonRow
      person={person}
      subtitle={t(`inviting.results.reasons.${result}`)}
      trailing={<Tag fill="yellowSoft" label={t('inviting.results.skipped')} />}
    />
  );
}
