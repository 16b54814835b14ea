import {limits} from '@turnout/contract';
import {roll} from '../../dev/demo/seeded';
import type {World} from '../../dev/demo/World';

/** What an operator types has no limit, so this is merely long. */
const placeName = 70;

const lengths = {
  displayName: limits.displayName.max,
  title: limits.title.max,
  description: limits.description.max,
  text: limits.announcement.max,
  reason: limits.cancelReason.max,
  cancelReason: limits.cancelReason.max,
  name: placeName,
  venueName: placeName,
  clubName: placeName,
  addressText: placeName,
};

const unbroken = 'WM';
const fillers = [
  unbroken,
  unbroken,
  ' Wolfeschlegelsteinhausen',
  ' 🏑🔥🎉',
  ' Довгопрізвищенко',
  ' 東京都市対抗大会',
  ' عبد الرحمن',
];

/** Keeps the first word, by which scenes find things. */
function stretch(text: string, length: number) {
  const filler = fillers[Math.floor(roll(text) * fillers.length)];
  const start = filler === unbroken ? text.replaceAll(' ', '') : text;
  return [...(start + filler.repeat(length))].slice(0, length).join('').trim();
}

function stretchAll(value, key?) {
  if (typeof value === 'string' && key in lengths) {
    return stretch(value, lengths[key]);
  }
  if (Array.isArray(value)) {
    return value.map(item => stretchAll(item));
  }
  return value?.constructor === Object
    ? Object.fromEntries(
        Object.entries(value).map(([name, part]) => [
          name,
          stretchAll(part, name),
        ]),
      )
    : value;
}

/** Every name and text at its limit: unbroken, in emoji or in other scripts. */
export function withLongestTexts(world: World): World {
  return stretchAll(world);
}
