import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../content/Card';
import {Skeleton} from './Skeleton';

export function SkeletonList({count = 4}: {count?: number}): ReactElement {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-3">
      {Array.from({length: count}, (_, place) => (
        <Card key={place} className="flex-row items-center gap-3">
          <Skeleton className="h-12 w-12 rounded-field" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-3.5 w-3/5 rounded-full" />
            <Skeleton className="h-2.5 w-4/5 rounded-full" />
          </View>
        </Card>
      ))}
    </View>
  );
}
