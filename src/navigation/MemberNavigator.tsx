import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {ChangePasswordScreen} from '../screens/account/ChangePasswordScreen';
import {DeleteAccountScreen} from '../screens/account/DeleteAccountScreen';
import {ProfileScreen} from '../screens/account/ProfileScreen';
import {ClubScreen} from '../screens/clubs/ClubScreen';
import {AttendeesScreen} from '../screens/event/AttendeesScreen';
import {EventScreen} from '../screens/event/EventScreen';
import {CreateClubEventScreen} from '../screens/hosting/CreateClubEventScreen';
import {CreateEventScreen} from '../screens/hosting/CreateEventScreen';
import {EditEventScreen} from '../screens/hosting/EditEventScreen';
import {PlayAgainScreen} from '../screens/hosting/PlayAgainScreen';
import {InviteLinkScreen} from '../screens/inviting/InviteLinkScreen';
import {InviteScreen} from '../screens/inviting/InviteScreen';
import {NotificationDelivery} from '../screens/notifications/NotificationDelivery';
import {BlockedPeopleScreen} from '../screens/people/BlockedPeopleScreen';
import {MilestoneCelebrations} from '../screens/progress/celebration/MilestoneCelebrations';
import {PointHistoryScreen} from '../screens/progress/PointHistoryScreen';
import {TrophiesScreen} from '../screens/progress/TrophiesScreen';
import {VenueScreen} from '../screens/venue/VenueScreen';
import {useOpenPendingLink} from './incomingLinks';
import {memberLinks} from './links';
import type {MemberRoutes} from './routes';
import {ScreenBoundary} from './ScreenBoundary';
import {TabNavigator} from './TabNavigator';
import {useContainerProps} from './useContainerProps';

const Stack = createNativeStackNavigator<MemberRoutes>();

export function MemberNavigator(): ReactElement {
  const container = useNavigationContainerRef<MemberRoutes>();
  const [isReady, setReady] = useState(false);
  useOpenPendingLink(isReady ? container.dispatch : null);

  return (
    <NavigationContainer
      ref={container}
      linking={memberLinks}
      onReady={() => setReady(true)}
      {...useContainerProps()}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={({children}) => (
          <ScreenBoundary>{children}</ScreenBoundary>
        )}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Venue"
          component={VenueScreen}
          // Away from the edge, a swipe belongs to the calendar.
          options={{fullScreenGestureEnabled: false}}
        />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="Attendees" component={AttendeesScreen} />
        <Stack.Screen name="CreateEvent" component={CreateEventScreen} />
        <Stack.Screen
          name="CreateClubEvent"
          component={CreateClubEventScreen}
        />
        <Stack.Screen name="PlayAgain" component={PlayAgainScreen} />
        <Stack.Screen name="EditEvent" component={EditEventScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="InviteLink" component={InviteLinkScreen} />
        <Stack.Screen name="Club" component={ClubScreen} />
        <Stack.Screen name="Trophies" component={TrophiesScreen} />
        <Stack.Screen name="PointHistory" component={PointHistoryScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
      <MilestoneCelebrations />
      <NotificationDelivery />
    </NavigationContainer>
  );
}
