import {spotsLeft, type Seating} from '@turnout/contract';
import {i18n} from '../../translations';

/** 7 going */
export function goingText({registeredCount}: Seating): string {
  return i18n.t('shared.going', {count: registeredCount});
}

/** "3 spots left" or "Full"; null when there is no limit. */
export function spotsText(event: Seating): string | null {
  const count = spotsLeft(event);
  return count === null ? null : i18n.t('shared.spotsLeft', {count});
}
