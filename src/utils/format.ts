import {i18n} from '../../translations';

const wholeNumbers = new Intl.NumberFormat();
const tenths = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** 5,040 */
export function formatNumber(value: number): string {
  return wholeNumbers.format(value);
}

/** 60 m, 0.4 km, 12 km */
export function formatDistance(metres: number): string {
  if (metres < 295) {
    return i18n.t('format.metres', {value: Math.round(metres / 10) * 10});
  }
  const km = metres / 1000;
  const value = km < 9.95 ? tenths.format(km) : formatNumber(Math.round(km));
  return i18n.t('format.kilometres', {value});
}

/** 45 min, 2 h, 1 h 30 min */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) {
    return i18n.t('format.minutes', {minutes});
  }
  return minutes === 0
    ? i18n.t('format.hours', {hours})
    : i18n.t('format.hoursAndMinutes', {hours, minutes});
}

/** Street pitch · 60 m away */
export function joinFacts(
  ...facts: (string | false | null | undefined)[]
): string {
  return facts.filter(Boolean).join(' · ');
}

export function firstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}
