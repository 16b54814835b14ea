import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../components/buttons/Button';
import type {Write} from '../../../hooks/api/useWrite';
import {
  useLeaveWaitingList,
  useUnregister,
} from '../../../hooks/event/attendance';
import {ConfirmWriteSheet} from '../../shared/ConfirmWriteSheet';
import {WriteButton} from '../../shared/WriteButton';

type Leaving = 'unregister' | 'leaveWaitingList';
type Look = Pick<ButtonProps, 'variant' | 'className'>;

function LeaveButton({
  name,
  write,
  ...look
}: Look & {name: Leaving; write: Write<Leaving>}): ReactElement {
  const {t} = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  return (
    <>
      <WriteButton
        label={t(`event.${name}.action`)}
        variant="outline"
        onPress={() => setAsking(true)}
        {...look}
      />
      <ConfirmWriteSheet
        destructive
        open={isAsking}
        write={write}
        title={t(`event.${name}.title`)}
        message={t(`event.${name}.message`)}
        confirmLabel={t(`event.${name}.action`)}
        cancelLabel={t(`event.${name}.keep`)}
        onConfirm={() => write.mutate(undefined, {onSuccess: close})}
        onClose={close}
      />
    </>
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
