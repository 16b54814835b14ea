import {activeMinutes, endOf, type Earning, type Slot} from '@turnout/contract';

/** What checking in at that time and staying to the end earns. */
export function pointsOnOffer(event: Slot, checkInAt: Date | string): number {
  return activeMinutes(event, checkInAt, endOf(event));
}

export function sumOf(earnings: Earning[]): number {
  return earnings.reduce((sum, {amount}) => sum + amount, 0);
}
