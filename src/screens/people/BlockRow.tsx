import type {Person} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/feedback/showToast';
import {BlockIcon} from '../../components/icons/icons';
import {useBlock} from '../../hooks/people';
import {ConfirmWriteSheet} from '../shared/ConfirmWriteSheet';
import {WriteRow} from '../shared/WriteRow';
import {UnblockRow} from './UnblockRow';

interface BlockRowProps {
  person: Person;
  isBlocked: boolean;
}

export function BlockRow({person, isBlocked}: BlockRowProps): ReactElement {
  const {t} = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const name = person.displayName;
  const block = useBlock(person.id);
  const onSuccess = (): void => {
    setAsking(false);
    showToast({title: t('people.block.done', {name})});
  };

  return (
    <>
      {isBlocked ? (
        <UnblockRow person={person} subtitle={t('people.block.state')} />
      ) : (
        <WriteRow
          icon={BlockIcon}
          title={t('people.block.action')}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmWriteSheet
        destructive
        open={isAsking}
        title={t('people.block.title', {name})}
        message={t('people.block.message')}
        confirmLabel={t('people.block.action')}
        write={block}
        onConfirm={() => block.mutate(undefined, {onSuccess})}
        onClose={() => setAsking(block.isPending)}
        onClosed={block.finish}
      />
    </>
  );
}
