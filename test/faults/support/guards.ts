// How each endpoint is guarded. `by` is who may make the request, and `refuses`
// is what the same request gets from others, in the roles of `setScene`.

const hidden = '404 not_found';

const groups = [
  {
    by: 'visitor',
    names: 'getConfig signUp signIn requestReset resetPassword previewLink',
  },
  {
    // These name nothing, or only what every user may see.
    by: 'stranger',
    names: `
      signOut changePassword getMe updateMe deleteMe resendConfirmation findPostalCode
      getMap getVenue getVenueCalendar createEvent listActivities listMyInvitations openLink
      listPastGames getPerson listBlocked block unblock reportPerson
      listClubs getClub followClub unfollowClub getProgress listActiveWeeks listPointEntries
      listNotifications markAllRead listCelebrations`,
  },
  {
    by: 'guest',
    refuses: {stranger: hidden},
    names: `
      getEvent getCalendarFile unregister leaveWaitingList checkIn checkOut
      listAttendees listAnswers getLink turnOffLink reportEvent searchPeople listTeammates`,
  },
  {
    by: 'invitee',
    refuses: {stranger: hidden},
    names: 'register joinWaitingList',
  },
  {
    by: 'host',
    refuses: {stranger: hidden, guest: '403 not_organizer'},
    names: 'editEvent cancelEvent announce removeAttendee invite createLink',
  },
  {
    by: 'invitee',
    refuses: {stranger: hidden, guest: hidden, host: hidden},
    names: 'acceptInvitation declineInvitation',
  },
  {
    by: 'host',
    refuses: {stranger: hidden, guest: hidden, invitee: hidden},
    names:
      'nudgeInvitation takeBackInvitation claimReward markRead markCelebrated',
  },
];

export const guards = groups.flatMap(({names, by, refuses = {}}) =>
  names.match(/\w+/g).map(name => ({name, by, refuses})),
);
