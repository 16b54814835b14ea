import {
  activeMinutes,
  endOf,
  phaseOf,
  type Registration,
  type TimedEvent,
} from '@turnout/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {i18n} from '../../../../translations';
import {Gradient} from '../../../components/artwork/Gradient';
import {Tappable} from '../../../components/buttons/Tappable';
import {ProgressRing} from '../../../components/feedback/ProgressRing';
import {Text} from '../../../components/Text';
import {useNow} from '../../../hooks/useNow';
import {gradients} from '../../../theme/artColors';
import {timeUntil} from '../countdown';

function liveText(event: TimedEvent, now: Date): string {
  switch (phaseOf(event, now)) {
    case 'upcoming':
      return i18n.t('event.live.beforeStart', {
        time: timeUntil(event.start, now),
      });
    case 'live':
      return i18n.t('event.live.running', {time: timeUntil(endOf(event), now)});
    default:
      return i18n.t('event.live.ended');
  }
}

interface LiveCardProps {
  event: TimedEvent & {title: string};
  registration: Registration | null;
  /** Away from the event's own screen, the card names the event and opens it. */
  onOpen?(): void;
  children?: ReactNode;
}

/** Counts the minutes, and so the points, of someone who is checked in. */
export function LiveCard({
  event,
  registration,
  onOpen,
  children,
}: LiveCardProps): ReactElement {
  const {t} = useTranslation();
  const now = useNow('second');
  const count = activeMinutes(event, registration?.checkInAt ?? now, now);
  const words = (
    <>
      <Text variant="subheading" tone="night" numberOfLines={2}>
        {onOpen ? event.title : t('event.live.title')}
      </Text>
      <Text variant="caption" tone="night">
        {liveText(event, now)}
      </Text>
    </>
  );

  return (
    <View className="flex-row items-center gap-3 overflow-hidden rounded-card bg-lime p-4">
      <Gradient {...gradients.turf} />
      <ProgressRing
        color="night"
        value={count / event.durationMin}
        label={t('event.live.minutes', {count, total: event.durationMin})}>
        <Text variant="title" tone="night" maxFontSizeMultiplier={1.2}>
          {count}
        </Text>
        <Text
          variant="caption"
          tone="night"
          maxFontSizeMultiplier={1.2}
          className="-mt-1">
          {t('event.live.unit', {count})}
        </Text>
      </ProgressRing>
      <View className="flex-1">
        {onOpen ? (
          <Tappable className="min-h-touch rounded-lg" onPress={onOpen}>
            {words}
          </Tappable>
        ) : (
          words
        )}
        {children}
      </View>
    </View>
  );
}
