import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BellIcon,
  CalendarIcon,
  CupIcon,
  MapIcon,
  PeopleIcon,
} from '../components/icons/icons';
import {TabBar} from '../components/layout/TabBar';
import {useUnreadCount} from '../hooks/notifications/inbox';

export function MainTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const badge = useUnreadCount();

  return (
    <TabBar
      tabs={[
        {key: 'Map', label: t('shared.tabs.map'), icon: MapIcon},
        {key: 'Clubs', label: t('shared.tabs.clubs'), icon: PeopleIcon},
        {
          key: 'Activities',
          label: t('shared.tabs.activities'),
          icon: CalendarIcon,
        },
        {key: 'Progress', label: t('shared.tabs.progress'), icon: CupIcon},
        {
          key: 'Notifications',
          label: t('shared.tabs.notifications'),
          icon: BellIcon,
          badge,
        },
      ]}
      activeKey={state.routeNames[state.index] ?? 'Map'}
      onSelect={name => navigation.navigate(name, undefined, {merge: true})}
    />
  );
}
