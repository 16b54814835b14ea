import {useNavigation} from '@react-navigation/native';
import type {Fix} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {IconButton} from '../../components/buttons/IconButton';
import {LocateIcon} from '../../components/icons/icons';
import {Sheet} from '../../components/sheets/Sheet';
import {Text} from '../../components/Text';
import {useLocate, type Whereabouts} from '../../hooks/position';
import {LocationFailure} from './LocationFailure';

interface LocateButtonProps extends Pick<Whereabouts, 'source'> {
  onLocated?(fix: Fix): void;
}

/** Finds the user. Until it has, it spells out that location is off. */
export function LocateButton({
  source,
  onLocated,
}: LocateButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {mutate, reset, error, isPending} = useLocate();
  const locate = (): void => mutate(undefined, {onSuccess: onLocated});

  return (
    <>
      {source === 'device' ? (
        <IconButton
          variant="floating"
          className="border border-card-edge"
          icon={LocateIcon}
          label={t('map.location.locate')}
          aria-busy={isPending}
          onPress={locate}
        />
      ) : (
        <Button
          size="small"
          icon={LocateIcon}
          label={t('map.location.turnOn')}
          loading={isPending}
          onPress={locate}
        />
      )}
      <Sheet
        open={error !== null}
        title={t('map.location.failedTitle')}
        onClose={reset}>
        {error && <LocationFailure error={error} />}
        {source !== 'device' && (
          <Text tone="quiet">{t(`map.location.${source}`)}</Text>
        )}
        <Button label={t('common.retry')} onPress={locate} />
        {source === 'country' && (
          <Button
            variant="outline"
            label={t('map.location.addPostalCode')}
            onPress={() => {
              reset();
              navigation.navigate('Profile');
            }}
          />
        )}
      </Sheet>
    </>
  );
}
