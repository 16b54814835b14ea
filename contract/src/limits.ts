/** Every stated limit. Text lengths are in characters, after trimming. */
export const limits = {
  password: {min: 8, max: 128},
  displayName: {min: 2, max: 30},
  postalCode: {min: 0, max: 20},
  avatars: 24,

  title: {min: 3, max: 60},
  description: {min: 0, max: 500},
  durationMin: {min: 15, max: 240},
  capacity: {min: 2, max: 50},
  repeatWeeks: {min: 2, max: 12},
  announcement: {min: 1, max: 280},
  announcementsPerEvent: 20,
  cancelReason: {min: 0, max: 200},
  startGraceMin: 5,
  weeksAhead: 26,
  upcomingEventsPerHost: 50,

  checkInLeadMin: 15,
  checkInRadiusM: 200,
  fixAccuracyM: 200,
  fixAgeMs: 120_000,

  inviteesAtOnce: 50,
  invitationsPerDay: 200,
  nameSearch: {min: 2, max: 30},
  nameSearchResults: 20,
  reportNote: {min: 0, max: 500},

  bodyBytes: 16_384,
  rangeDays: 200,
  pageSize: {default: 50, max: 100},
  mapVenues: 300,
  mapEventsPerVenue: 50,
  attendeesInDetail: 50,
  nearbyClubs: 200,
} as const;
