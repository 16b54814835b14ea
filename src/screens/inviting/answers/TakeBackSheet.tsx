import type {SentInvitation} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/showToast';
import {useTakeBack} from '../../../hooks/inviting/sending';
import {ConfirmWriteSheet} from '../../shared/ConfirmWriteSheet';

interface TakeBackSheetProps {
  /** Null while closed. */
  invitation: SentInvitation | null;
  onClose(): void;
}

export function TakeBackSheet({
  invitation,
  onClose,
}: TakeBackSheetProps): ReactElement {
  const {t} = useTranslation();
  const takeBack = useTakeBack();
  const onSuccess = (): void => {
    onClose();
    showToast({title: t('inviting.answers.takeBack.done')});
  };

  return (
    <ConfirmWriteSheet
      destructive
      open={invitation !== null}
      title={t('inviting.answers.takeBack.title', {
        name: invitation?.to.displayName,
      })}
      message={t('inviting.answers.takeBack.message')}
      confirmLabel={t('inviting.answers.takeBack.action')}
      write={takeBack}
      onConfirm={() =>
        invitation && takeBack.mutate(invitation.id, {onSuccess})
      }
      onClose={onClose}
    />
  );
}
