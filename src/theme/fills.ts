import type {ColorRole} from './palette';

/** Each background with the colour that stays readable on it. */
export const fills = {
  lime: {className: 'bg-lime', content: 'night'},
  sky: {className: 'bg-sky', content: 'night'},
  orange: {className: 'bg-orange', content: 'night'},
  pink: {className: 'bg-pink', content: 'night'},
  violet: {className: 'bg-violet', content: 'night'},
  yellow: {className: 'bg-yellow', content: 'night'},
  limeSoft: {className: 'bg-lime-soft', content: 'ink'},
  skySoft: {className: 'bg-sky-soft', content: 'ink'},
  orangeSoft: {className: 'bg-orange-soft', content: 'ink'},
  pinkSoft: {className: 'bg-pink-soft', content: 'ink'},
  violetSoft: {className: 'bg-violet-soft', content: 'ink'},
  yellowSoft: {className: 'bg-yellow-soft', content: 'ink'},
  dangerSoft: {className: 'bg-danger-soft', content: 'danger'},
  danger: {className: 'bg-danger', content: 'onInk'},
  page: {className: 'bg-page', content: 'quiet'},
  card: {className: 'bg-card', content: 'ink'},
  hairline: {className: 'bg-hairline', content: 'ink'},
  ink: {className: 'bg-ink', content: 'onInk'},
  night: {className: 'bg-night', content: 'snow'},
} as const satisfies Partial<
  Record<ColorRole, {className: string; content: ColorRole}>
>;

export type Fill = keyof typeof fills;
