import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../components/buttons/Button';
import type {Write} from '../../../hooks/api/useWrite';
import {
  useLeaveWaitingList,
  useUnregister,
} from '../../../hooks/event/attendance';
import {ConfirmWriteButton} from '../../shared/ConfirmWriteButton';

type Leaving = 'unregister' | 'leaveWaitingList';
type Look = Pick<ButtonProps, 'variant' | 'className'>;

function LeaveButton({
  name,
  write,
  ...look
}: Look & {name: Leaving; write: Write<Leaving>}): ReactElement {
  const {t} = useTranslation();
  const label = t(`event.${name}.action`);

  return (
    <ConfirmWriteButton
      label={label}
      variant="outline"
      write={write}
      question={{
        destructive: true,
        title: t(`event.${name}.title`),
        message: t(`event.${name}.message`),
        confirmLabel: label,
        cancelLabel: t(`event.${name}.keep`),
      }}
      {...look}
    />
  );
}

export function UnregisterButton({
  eventId,
  ...look
}: Look & {eventId: string}): ReactElement {
  const write = useUnregister(eventId);
  return <LeaveButton name="unregister" write={write} {...look} />;
}

export function LeaveWaitingListButton({
  eventId,
  ...look
}: Look & {eventId: string}): ReactElement {
  const write = useLeaveWaitingList(eventId);
  return <LeaveButton name="leaveWaitingList" write={write} {...look} />;
}
