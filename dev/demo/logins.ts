export const demoPassword = 'turnout-demo';

export const player = {
  role: 'Player',
  name: 'Maya Ortiz',
  email: 'maya@example.org',
  avatarId: 6,
} as const;

export const host = {
  role: 'Host',
  name: 'Jo Adeyemi',
  email: 'jo@example.org',
  avatarId: 1,
} as const;

export const manager = {
  role: 'Club manager',
  name: 'Luis Herrera',
  email: 'luis@example.org',
  avatarId: 5,
} as const;

export const logins = [player, host, manager];
export type Login = (typeof logins)[number];
