import type {
  Category,
  EventStatus,
  InvitationState,
  Notice,
  NotificationType,
  PointKind,
  RegistrationState,
  ReportReason,
  TrophyKind,
  TrophyTier,
  VenueType,
} from '@turnout/contract';
import type {Generated, GeneratedAlways} from 'kysely';

interface UsersTable {
  id: Generated<string>;
  email: string;
  passwordHash: string;
  emailConfirmed: Generated<boolean>;
  eventMail: Generated<boolean>;
  unsubscribeToken: Generated<string>;
  displayName: Generated<string>;
  searchName: GeneratedAlways<string>;
  avatarId: Generated<number>;
  homePostalCode: string | null;
  homeLat: number | null;
  homeLng: number | null;
  playPoints: Generated<number>;
  influencePoints: Generated<number>;
  supportPoints: Generated<number>;
  level: Generated<number>;
  pushToken: string | null;
  suspended: Generated<boolean>;
  createdAt: Generated<Date>;
}

interface VenuesTable {
  id: Generated<string>;
  name: string;
  type: VenueType;
  lat: number;
  lng: number;
  addressText: string;
  allowsUserEvents: Generated<boolean>;
  timeZone: string;
  clubId: string | null;
  archived: Generated<boolean>;
}

interface EventsTable {
  id: Generated<string>;
  venueId: string;
  hostUserId: string | null;
  hostClubId: string | null;
  seriesId: string | null;
  title: string;
  category: Category;
  start: Date;
  durationMin: number;
  endsAt: GeneratedAlways<Date>;
  capacity: number | null;
  registeredCount: Generated<number>;
  description: Generated<string>;
  inviteOnly: Generated<boolean>;
  status: Generated<EventStatus>;
  cancelReason: string | null;
  reminded: Generated<boolean>;
}

/** Orders rows made in one instant. The driver gives a bigint as text. */
type Sequence = Generated<string>;

interface RegistrationsTable {
  id: Generated<string>;
  eventId: string;
  userId: string;
  state: RegistrationState;
  seq: Sequence;
  checkInAt: Date | null;
  checkOutAt: Date | null;
  minutes: number | null;
}

interface InvitationsTable {
  id: Generated<string>;
  eventId: string;
  fromUserId: string;
  toUserId: string;
  batchId: Generated<string>;
  state: Generated<InvitationState>;
  nudged: Generated<boolean>;
  seq: Sequence;
}

interface NotificationsTable {
  id: Generated<string>;
  userId: string;
  seq: Sequence;
  batchId: string;
  targetId: string;
  actorId: string | null;
  notice: Notice;
  type: GeneratedAlways<NotificationType>;
  read: Generated<boolean>;
  celebrated: Generated<boolean>;
  createdAt: Date;
}

export interface Tables {
  users: UsersTable;
  sessions: {tokenHash: string; userId: string; createdAt: Date};
  resetCodes: {
    userId: string;
    codeHash: string;
    tries: Generated<number>;
    expiresAt: Date;
  };
  emailConfirmations: {tokenHash: string; userId: string; expiresAt: Date};
  requestResults: {
    userId: string;
    keyHash: string;
    requestHash: string;
    result: unknown;
    expiresAt: Date;
  };
  postalCodes: {
    code: string;
    place: string;
    lat: number;
    lng: number;
    lookupKey: GeneratedAlways<string>;
  };
  blocks: {userId: string; blockedUserId: string; seq: Sequence};
  reports: {
    id: Generated<string>;
    reporterId: string;
    userId: string | null;
    eventId: string | null;
    reason: ReportReason;
    note: string;
    handled: Generated<boolean>;
    createdAt: Date;
  };

  venues: VenuesTable;
  clubs: {
    id: Generated<string>;
    name: string;
    description: Generated<string>;
    lat: number;
    lng: number;
  };
  clubManagers: {clubId: string; userId: string};
  follows: {clubId: string; userId: string; createdAt: Generated<Date>};

  events: EventsTable;
  registrations: RegistrationsTable;
  announcements: {
    id: Generated<string>;
    eventId: string;
    authorId: string;
    text: string;
    seq: Sequence;
    createdAt: Date;
  };

  invitations: InvitationsTable;
  invitationSends: {userId: string; people: number; expiresAt: Date};
  inviteLinks: {
    code: string;
    eventId: string;
    senderId: string;
    turnedOff: Generated<boolean>;
  };

  pointEntries: {
    id: Generated<string>;
    eventId: string;
    userId: string;
    kind: PointKind;
    amount: number;
    seq: Sequence;
    createdAt: Date;
  };
  rewards: {
    level: number;
    title: string;
    description: Generated<string>;
    imageId: Generated<string>;
  };
  earnedRewards: {
    userId: string;
    level: number;
    claimedAt: Date | null;
    reference: string | null;
    title: string | null;
    description: string | null;
    imageId: string | null;
  };
  trophies: {
    userId: string;
    kind: TrophyKind;
    tier: TrophyTier;
    earnedAt: Date;
  };
  notifications: NotificationsTable;
}
