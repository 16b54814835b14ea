import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Logo} from '../../components/artwork/Logo';
import {Text} from '../../components/Text';
import type {PendingProps} from '../shared/Pending';
import {ReadFailure} from '../shared/ReadFailure';

/** Stands in for the whole app until its first read has data. */
export function LaunchScreen({read}: Pick<PendingProps, 'read'>): ReactElement {
  const {t} = useTranslation();

  return (
    <View className="flex-1 items-center justify-center gap-2">
      {!read.error && (
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <Logo size={96} />
        </View>
      )}
      <Text role="heading" variant="title">
        {t('common.appName')}
      </Text>
      {read.error && (
        <View>
          <ReadFailure error={read.error} onRetry={read.refetch} />
        </View>
      )}
    </View>
  );
}
