/** A clock that can be set, and then runs on or stands still. */
export class MovableClock {
  private offsetMs = 0;
  private frozenAt: Date | null = null;

  now(): Date {
    return this.frozenAt ?? new Date(Date.now() + this.offsetMs);
  }

  set(now: Date | string, frozen = false): void {
    const instant = new Date(now);
    this.offsetMs = instant.getTime() - Date.now();
    this.frozenAt = frozen ? instant : null;
  }
}
