import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import type {LocationError} from '../../device/location';
import {useServices} from '../../hooks/useServices';

/** Why there is no position, with the way to allow one where that is the cause. */
export function LocationFailure({error}: {error: LocationError}): ReactElement {
  const {t} = useTranslation();
  const {openSettings} = useServices().device.location;
  const toSettings = openSettings && {
    label: t('event.location.openSettings'),
    onPress: openSettings,
  };

  return (
    <Notice
      tone="error"
      message={t(`event.location.${error.reason}`)}
      action={error.reason === 'denied' ? toSettings : undefined}
    />
  );
}
