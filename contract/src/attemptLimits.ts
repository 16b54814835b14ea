const minutes = 60;
const hour = 3600;

// Limits by address are wide, as a whole team shares one hall's Wi-Fi, and come
// last, so that one person's refused tries do not use up the team's.
export const attemptLimits = {
  signInByAccountAndAddress: {points: 10, duration: 15 * minutes},
  signInByAccount: {points: 100, duration: hour},
  passwordCheck: {points: 10, duration: 15 * minutes},
  resetMailByAccount: {points: 5, duration: hour},
  confirmationMail: {points: 5, duration: hour},
  linkCodeByUser: {points: 20, duration: 15 * minutes},
  report: {points: 30, duration: hour},

  signUpByAddress: {points: 1000, duration: hour},
  signInByAddress: {points: 200, duration: 15 * minutes},
  resetByAddress: {points: 200, duration: hour},
  linkCodeByAddress: {points: 100, duration: 15 * minutes},
};

export type AttemptKind = keyof typeof attemptLimits;
export type AttemptKeys = Partial<Record<AttemptKind, string>>;
