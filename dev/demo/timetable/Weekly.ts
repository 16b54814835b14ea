import type {Outline, Weekday} from '../plan';

export interface Weekly extends Omit<Outline, 'category'> {
  days: Weekday[];
  time: string;
  /** How far back it goes, if further than the rest. */
  weeksPlayed?: number;
}
