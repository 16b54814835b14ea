import {i18n} from '../../../../translations';
import {formatDay, formatShortDay} from '../../../utils/formatTime';
import type {Dates} from './filters';

/** Next 7 days, Tue 8 Jun, or 8 Jun–12 Jun */
export function datesText(dates: Dates): string {
  if (typeof dates === 'string') {
    return i18n.t(`map.dates.${dates}`);
  }
  if (dates.first === dates.last) {
    return formatDay(dates.first);
  }
  const [from, to] = [dates.first, dates.last].map(formatShortDay);
  return i18n.t('format.range', {from, to});
}
