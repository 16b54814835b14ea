import {endOf, startOf, type Slot} from '@turnout/contract';

/** For a reader whose locale is unknown: a named month and a 24-hour clock. */
const plainEnglish = 'en-GB';

/** "Tue 8 June, 19:30–20:30", by the venue's clock. */
export function formatSlot(
  slot: Slot,
  timeZone: string,
  locale = plainEnglish,
): string {
  const day = startOf(slot).toLocaleDateString(locale, {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'long',
  });
  const hours = [startOf(slot), endOf(slot)].map(instant =>
    instant.toLocaleTimeString(locale, {timeZone, timeStyle: 'short'}),
  );
  // No line may break before AM or PM.
  return `${day}, ${hours.join('–').replaceAll(' ', '\u00A0')}`;
}

/** "Central Time". The server cannot know whether its reader is in that zone. */
export function formatZone(slot: Slot, timeZone: string): string {
  const parts = new Intl.DateTimeFormat(plainEnglish, {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts(startOf(slot));
  return parts.find(part => part.type === 'timeZoneName')?.value ?? timeZone;
}
