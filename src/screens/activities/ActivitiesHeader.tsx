import type {Activity} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {Text} from '../../components/Text';
import {useMyInvitations} from '../../hooks/inviting/answering';
import {ConfirmAddressNotice} from '../account/ConfirmAddressNotice';
import {CheckOutButton} from '../event/actions/CheckOutButton';
import {LiveCard} from '../event/parts/LiveCard';
import {useOpenEvent} from '../event/useOpenEvent';
import {EnterCodeButton} from '../inviting/EnterCodeButton';
import {intoCards} from '../inviting/incoming/cards';

export const listNames = ['upcoming', 'invitations', 'past'] as const;
type ListName = (typeof listNames)[number];

interface ActivitiesHeaderProps {
  live: Activity[];
  /** A newcomer may have come for one invitation, and holds only its code. */
  hasNoPlans: boolean;
  shown: ListName;
  onShow(name: ListName): void;
}

export function ActivitiesHeader({
  live,
  hasNoPlans,
  shown,
  onShow,
}: ActivitiesHeaderProps): ReactElement {
  const {t} = useTranslation();
  const openEvent = useOpenEvent();
  const invitationCount = intoCards(useMyInvitations().data ?? []).length;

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
      <ConfirmAddressNotice />
      <SegmentedControl
        label={t('activities.lists')}
        options={listNames.map(value => ({
          value,
          label: t(`activities.${value}`, {count: invitationCount}),
        }))}
        value={shown}
        onChange={onShow}
      />
      {(shown === 'invitations' || (shown === 'upcoming' && hasNoPlans)) && (
        <View className="-my-1 flex-row items-center gap-3 pl-1">
          <Text tone="quiet" className="flex-1">
            {t('activities.haveCode')}
          </Text>
          <EnterCodeButton />
        </View>
      )}
    </View>
  );
}
