import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LocalDay} from '@turnout/contract';

// Params are text, so that each screen has an address. Since anyone can type
// an address, a screen treats its optional params as hints.

export type GuestRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
};

export type TabRoutes = {
  Map: undefined;
  Clubs: undefined;
  Activities: {show?: 'upcoming' | 'invitations' | 'past'} | undefined;
  Progress: undefined;
  Notifications: undefined;
};

export type MemberRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Venue: {venueId: string; day?: LocalDay};
  Event: {eventId: string};
  Attendees: {eventId: string};
  CreateEvent: {venueId: string; start?: string; durationMin?: string};
  CreateClubEvent: {clubId: string};
  PlayAgain: {eventId: string};
  EditEvent: {eventId: string};
  Invite: {eventId: string; show?: 'invite' | 'answers'; playersOf?: string};
  InviteLink: {code: string};
  Club: {clubId: string};
  Trophies: undefined;
  PointHistory: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  BlockedPeople: undefined;
  DeleteAccount: undefined;
};

export type GuestScreenProps<Name extends keyof GuestRoutes> =
  NativeStackScreenProps<GuestRoutes, Name>;

export type ScreenProps<Name extends keyof MemberRoutes> =
  NativeStackScreenProps<MemberRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation from here
  namespace ReactNavigation {
    interface RootParamList extends MemberRoutes, GuestRoutes {}
  }
}
