// The pickers hold the venue's wall clock as a date in UTC, where every minute
// exists once, whatever the device's own zone does on that day.

export function toUtcDate(wallClock: string): Date {
  return new Date(`${wallClock}:00Z`);
}

export function toWallClock(date: Date): string {
  return date.toISOString().slice(0, 'yyyy-MM-ddTHH:mm'.length);
}
