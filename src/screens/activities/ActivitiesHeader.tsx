import type {Activity} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {CheckOutButton} from '../event/actions/CheckOutButton';
import {LiveCard} from '../event/parts/LiveCard';
import {useOpenEvent} from '../event/useOpenEvent';

export const listNames = ['upcoming', 'invitations', 'past'] as const;
type ListName = (typeof listNames)[number];

interface ActivitiesHeaderProps {
  live: Activity[];
  shown: ListName;
  onShow(name: ListName): void;
}

export function ActivitiesHeader({
  live,
  shown,
  onShow,
}: ActivitiesHeaderProps): ReactElement {
  const {t} = useTranslation();
  const openEvent = useOpenEvent();
  const invitationCount = 0;

  return (
    <View className="gap-3">
      {live.map(({event, registration}) => (
        <LiveCard
          key={event.id}
          event={event}
          registration={registration}
          onOpen={() => openEvent(event)}>
          <CheckOutButton
            event={event}
            registration={registration}
            size="small"
            variant="night"
            className="self-start"
          />
        </LiveCard>
      ))}
      <SegmentedControl
        label={t('activities.lists')}
        options={listNames.map(value => ({
          value,
          label: t(`activities.${value}`, {count: invitationCount}),
        }))}
        value={shown}
        onChange={onShow}
      />
    </View>
  );
}
