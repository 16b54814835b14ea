import fc from 'fast-check';
import {minute, plusMs} from './scenes';

/** Zones with odd clocks, each with instants at which they change. */
const changes = {
  'America/Chicago': ['2027-03-14T08:00Z', '2027-11-07T07:00Z'],
  'Europe/London': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'],
  // Half an hour behind whole ones.
  'America/St_Johns': ['2027-03-14T05:30Z', '2027-11-07T04:30Z'],
  // These skip or repeat midnight.
  'America/Havana': ['2027-03-14T05:00Z', '2027-11-07T05:00Z'],
  'America/Santiago': ['2027-04-04T03:00Z', '2027-09-05T04:00Z'],
  // Changes of half an hour, of two hours, and at a quarter to the hour.
  'Australia/Lord_Howe': ['2027-04-03T15:00Z', '2027-10-02T15:30Z'],
  'Antarctica/Troll': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'],
  'Pacific/Chatham': ['2027-04-03T14:00Z', '2027-09-25T14:00Z'],
  // These never change, but lie far from UTC.
  'Asia/Kathmandu': ['2027-03-14T08:00Z'],
  'Pacific/Kiritimati': ['2027-12-31T10:00Z'],
  'Pacific/Pago_Pago': ['2028-02-29T11:00Z'],
};

const changeList = Object.entries(changes).flatMap(([zone, instants]) =>
  instants.map(instant => ({zone, instant})),
);

/** An instant near a change of the clocks at the venue or on the device. */
export const awkwardMoments = fc
  .record({
    change: fc.constantFrom(...changeList),
    otherZone: fc.constantFrom(...Object.keys(changes)),
    atVenue: fc.boolean(),
    quarters: fc.oneof(
      fc.integer({min: -8, max: 8}),
      fc.integer({min: -120, max: 120}),
    ),
  })
  .map(({change, otherZone, atVenue, quarters}) => ({
    instant: plusMs(change.instant, quarters * 15 * minute),
    zone: atVenue ? change.zone : otherZone,
    deviceZone: atVenue ? otherZone : change.zone,
  }));

const clocks = Object.fromEntries(
  Object.keys(changes).map(timeZone => [
    timeZone,
    // Swedish writes dates as ISO 8601 does.
    new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    }),
  ]),
);

export const wallClock = (instant, zone) =>
  clocks[zone].format(instant).replace(' ', 'T');

/** The first quarter hour near a local time whose reading passes `test`. */
export function firstQuarterNear(localTime, zone, test) {
  const quarters = Array.from({length: 121}, (_, i) =>
    plusMs(`${localTime}Z`, (i - 60) * 15 * minute),
  );
  return quarters.find(instant => test(wallClock(instant, zone))) ?? null;
}
