import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../components/buttons/Button';
import {CheckInIcon} from '../../../components/icons/icons';
import type {CheckIn} from '../../../hooks/event/attendance';
import {WriteButton} from '../../shared/WriteButton';

interface CheckInButtonProps extends Partial<ButtonProps> {
  checkIn: CheckIn;
  registerFirst?: boolean;
}

export function CheckInButton({
  checkIn,
  registerFirst = false,
  ...look
}: CheckInButtonProps): ReactElement {
  const {t} = useTranslation();

  return (
    <WriteButton
      variant="lime"
      icon={CheckInIcon}
      label={t('event.checkIn')}
      loading={checkIn.isPending}
      onPress={() => checkIn.mutate({registerFirst})}
      {...look}
    />
  );
}
