import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {ActivitiesScreen} from '../screens/activities/ActivitiesScreen';
import {ClubsScreen} from '../screens/clubs/ClubsScreen';
import {MapScreen} from '../screens/map/MapScreen';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {ProgressScreen} from '../screens/progress/ProgressScreen';
import {MainTabBar} from './MainTabBar';
import type {TabRoutes} from './routes';
import {ScreenBoundary} from './ScreenBoundary';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{headerShown: false}}
      screenLayout={({children}) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={props => <MainTabBar {...props} />}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Clubs" component={ClubsScreen} />
      <Tabs.Screen name="Activities" component={ActivitiesScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Notifications" component={NotificationsScreen} />
    </Tabs.Navigator>
  );
}
