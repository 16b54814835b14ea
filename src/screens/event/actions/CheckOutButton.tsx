import {
  afterCheckOut,
  type EventSummary,
  type Registration,
} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../components/buttons/Button';
import {useCheckOut} from '../../../hooks/event/attendance';
import {useNow} from '../../../hooks/useNow';
import {ConfirmWriteButton} from '../../shared/ConfirmWriteButton';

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
    <ConfirmWriteButton
      label={t('event.checkOut.action')}
      write={checkOut}
      question={{...question, cancelLabel: t('event.checkOut.keep')}}
      {...look}
    />
  );
}
