import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useTabBarRoom} from '../../components/layout/useTabBarRoom';
import {useMyInvitations} from '../../hooks/inviting/answering';
import {ActivityCard} from '../activities/ActivityCard';
import {PagedList} from '../shared/PagedList';
import {DeclinedInvitations} from './DeclinedInvitations';
import {intoCards, type InvitedDates} from './incoming/cards';
import {ClashWarning} from './incoming/ClashWarning';
import {SeriesReply} from './incoming/SeriesReply';
import {SingleReply} from './incoming/SingleReply';

export function InvitationList({header}: {header: ReactElement}): ReactElement {
  const {t} = useTranslation();
  const invitations = useMyInvitations();

  return (
    <PagedList
      pages={invitations}
      rows={invitations.data && intoCards(invitations.data)}
      keyExtractor={([first]) => first.batchId}
      renderItem={({item}) => <InvitationCard dates={item} />}
      ListHeaderComponent={header}
      footer={<DeclinedInvitations />}
      contentContainerStyle={{paddingBottom: useTabBarRoom()}}
      empty={
        <EmptyState
          illustration="invitations"
          title={t('inviting.list.emptyTitle')}
          message={t('inviting.list.emptyMessage')}
        />
      }
    />
  );
}

function InvitationCard({dates}: {dates: InvitedDates}): ReactElement {
  const [first] = dates;

  return (
    <ActivityCard event={first.event}>
      <View className="gap-3 pb-1.5 pt-2">
        <ClashWarning events={dates.map(({event}) => event)} />
        {dates.length > 1 ? (
          <SeriesReply dates={dates} />
        ) : (
          <SingleReply invitation={first} />
        )}
      </View>
    </ActivityCard>
  );
}
