export const notice = {
  id: 'n1',
  title: 'Futsal',
  body: 'Check-in is open',
  path: '/events/1',
};

export const reminderIn = (minutes: number) => ({
  ...notice,
  id: `in-${minutes}`,
  at: new Date(Date.now() + minutes * 60_000),
});
