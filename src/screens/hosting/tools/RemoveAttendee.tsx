import type {Person} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/showToast';
import {CancelIcon} from '../../../components/icons/icons';
import {useRemoveAttendee} from '../../../hooks/hosting';
import {ConfirmWriteSheet} from '../../shared/ConfirmWriteSheet';
import {WriteRow} from '../../shared/WriteRow';

interface RemoveAttendeeProps {
  eventId: string;
  person: Person;
  onRemoved(): void;
}

export function RemoveAttendee({
  eventId,
  person,
  onRemoved,
}: RemoveAttendeeProps): ReactElement {
  const {t} = useTranslation();
  const remove = useRemoveAttendee(eventId);
  const [isAsking, setAsking] = useState(false);
  const name = person.displayName;
  const close = (): void => setAsking(false);
  // The question lies over the person's card, so it has to leave first.
  const finish = (): void => {
    if (remove.isSuccess) {
      showToast({title: t('hosting.remove.done', {name})});
      onRemoved();
    }
  };

  return (
    <>
      <WriteRow
        destructive
        icon={CancelIcon}
        title={t('hosting.remove.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmWriteSheet
        destructive
        open={isAsking}
        title={t('hosting.remove.title', {name})}
        message={t('hosting.remove.message')}
        confirmLabel={t('hosting.remove.confirm')}
        write={remove}
        onConfirm={() => remove.mutate(person.id, {onSuccess: close})}
        onClose={close}
        onClosed={finish}
      />
    </>
  );
}
