import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../content/Card';
import {Pulse} from './Pulse';

/** It pulses as one: an animation for each block would slow the tap that shows it. */
export function SkeletonList({count = 4}: {count?: number}): ReactElement {
  const {t} = useTranslation();

  return (
    <Pulse>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className="gap-3">
        {Array.from({length: count}, (_, place) => (
          <Card key={place} className="flex-row items-center gap-3">
            <View className="h-12 w-12 rounded-field bg-hairline" />
            <View className="flex-1 gap-2.5">
              <View className="h-3.5 w-3/5 rounded-full bg-hairline" />
              <View className="h-2.5 w-4/5 rounded-full bg-hairline" />
            </View>
          </Card>
        ))}
      </View>
    </Pulse>
  );
}
