import type {Activity} from '@turnout/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../components/content/Tag';
import {Text} from '../../components/Text';
import {useCheckIn} from '../../hooks/event/attendance';
import {useNow} from '../../hooks/useNow';
import {joinFacts} from '../../utils/format';
import {goingText, spotsText} from '../../utils/seatText';
import {CheckInButton} from '../event/actions/CheckInButton';
import {soonText} from '../event/countdown';
import {markOf} from '../event/marks';
import {MarkTag} from '../event/parts/MarkTag';
import {nextStep} from '../event/standing';
import {WriteFailure} from '../shared/WriteFailure';
import {ActivityCard} from './ActivityCard';

export const UpcomingCard = memo(function UpcomingCard({
  activity,
}: {
  activity: Activity;
}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const {event, registration} = activity;
  const checkIn = useCheckIn(event.id);
  const standing = {
    registration: registration?.state ?? null,
    invitation: null,
  };
  const step = nextStep(event, standing, now);
  const mark = markOf(activity, now);
  const soon = soonText(event, now);
  const seats =
    step === 'wait'
      ? t('activities.waitingPlace', {place: registration?.waitingPlace})
      : joinFacts(goingText(event), spotsText(event));

  return (
    <ActivityCard event={event}>
      <View className="min-h-9 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {mark && <MarkTag mark={mark} />}
        {soon && <Tag label={soon} fill="limeSoft" />}
        {step && step !== 'checkIn' && (
          <Text variant="caption" tone="quiet">
            {seats}
          </Text>
        )}
        {step === 'checkIn' && (
          <CheckInButton checkIn={checkIn} size="small" className="ml-auto" />
        )}
      </View>
      {step === 'checkIn' && checkIn.isError && (
        <View className="py-1.5">
          <WriteFailure write={checkIn} />
        </View>
      )}
    </ActivityCard>
  );
});
