import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../components/buttons/Button';
import {Notice} from '../../../components/feedback/Notice';
import {CheckInIcon} from '../../../components/icons/icons';
import {LocationError} from '../../../device/location';
import type {CheckIn} from '../../../hooks/event/attendance';
import {problemText} from '../../../utils/problemText';
import {LocationFailure} from '../../shared/LocationFailure';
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

export function CheckInFailure({
  checkIn,
}: Pick<CheckInButtonProps, 'checkIn'>): ReactElement | null {
  const {t} = useTranslation();

  if (!checkIn.isError) {
    return null;
  }
  const {error, variables, mutate} = checkIn;
  if (error instanceof LocationError) {
    return <LocationFailure error={error} />;
  }
  const retry = {label: t('common.retry'), onPress: () => mutate(variables)};
  return (
    <Notice
      tone="error"
      message={problemText(error)}
      action={error.code === 'timed_out' ? retry : undefined}
    />
  );
}
