import {useSession} from '../../store/session';
import {useBrowserEvent} from '../useBrowserEvent';

/** A browser's tabs share one session: signing in or out in one does so in all. */
export function useSessionOfOtherTabs(): void {
  useBrowserEvent('storage', true, useSession.reload);
  // A page that Back brings out of the browser's memory has heard nothing.
  useBrowserEvent('pageshow', true, useSession.reload);
}
