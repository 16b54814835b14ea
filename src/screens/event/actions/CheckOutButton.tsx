import {
  afterCheckOut,
  type EventSummary,
  type Registration,
} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../components/buttons/Button';
import {useCheckOut} from '../../../hooks/event/attendance';
import {useNow} from '../../../hooks/useNow';
import {ConfirmWriteSheet} from '../../shared/ConfirmWriteSheet';
import {WriteButton} from '../../shared/WriteButton';

interface CheckOutButtonProps extends Omit<ButtonProps, 'label'> {
  event: EventSummary;
  registration: Registration | null;
}

export function CheckOutButton({
  event,
  registration,
  ...look
}: CheckOutButtonProps): ReactElement {
  const {t} = useTranslation();
  const now = useNow('second');
  const checkOut = useCheckOut(event.id);
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  const checkInAt = new Date(registration?.checkInAt ?? now);
  const {minutes} = afterCheckOut(event, checkInAt, now);
  const question =
    minutes === null
      ? {
          title: t('event.checkOut.undoTitle'),
          message: t('event.checkOut.undoMessage'),
          confirmLabel: t('event.checkOut.undoAction'),
        }
      : {
          title: t('event.checkOut.title'),
          message: t('event.checkOut.message', {count: minutes}),
          confirmLabel: t('event.checkOut.action'),
        };

  return (
    <>
      <WriteButton
        label={t('event.checkOut.action')}
        onPress={() => setAsking(true)}
        {...look}
      />
      <ConfirmWriteSheet
        {...question}
        open={isAsking}
        write={checkOut}
        cancelLabel={t('event.checkOut.keep')}
        onConfirm={() => checkOut.mutate(undefined, {onSuccess: close})}
        onClose={close}
      />
    </>
  );
}
