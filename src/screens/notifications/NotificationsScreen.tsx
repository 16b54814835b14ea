import type {LocalDay} from '@turnout/contract';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SectionHeader} from '../../components/content/SectionHeader';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useTabBarRoom} from '../../components/layout/useTabBarRoom';
import {useNotifications} from '../../hooks/notifications/inbox';
import {useToday} from '../../hooks/useNow';
import type {TabScreenProps} from '../../navigation/routes';
import {deviceTimeZone, formatDayNear} from '../../utils/formatTime';
import {PagedList} from '../shared/PagedList';
import {TabScreen} from '../shared/TabScreen';
import {useRefreshOnFocus} from '../shared/useRefreshOnFocus';
import {NotificationCard} from './NotificationCard';
import {inboxRows, type InboxRow} from './rows';
import {UnreadSummary} from './UnreadSummary';

function DayHeading({day}: {day: LocalDay}): ReactElement {
  const today = useToday(deviceTimeZone());
  return <SectionHeader title={formatDayNear(day, today)} />;
}

function renderRow({item}: {item: InboxRow}): ReactElement {
  return (
    <View className="gap-2">
      {item.opensDay && <DayHeading day={item.opensDay} />}
      <NotificationCard notification={item.notification} />
    </View>
  );
}

export function NotificationsScreen({
  navigation,
}: TabScreenProps<'Notifications'>): ReactElement {
  const {t} = useTranslation();
  const pages = useNotifications();
  const rows = useMemo(
    () => pages.data && inboxRows(pages.data, deviceTimeZone()),
    [pages.data],
  );
  useRefreshOnFocus('listNotifications');

  return (
    <TabScreen title={t('shared.tabs.notifications')}>
      <PagedList
        pages={pages}
        rows={rows}
        keyExtractor={({notification}) => notification.id}
        renderItem={renderRow}
        ListHeaderComponent={rows?.length ? <UnreadSummary /> : null}
        contentContainerStyle={{paddingBottom: useTabBarRoom()}}
        empty={
          <EmptyState
            illustration="notifications"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={{
              label: t('notifications.empty.action'),
              onPress: () => navigation.navigate('Clubs'),
            }}
          />
        }
      />
    </TabScreen>
  );
}
