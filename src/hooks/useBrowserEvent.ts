import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

/** While `active`, hears a window's event before anything on the page does. A phone has none. */
export function useBrowserEvent(
  name: keyof WindowEventMap,
  active: boolean,
  onEvent: (event: Event) => void,
): void {
  const handle = useEffectEvent(onEvent);

  useEffect(() => {
    if (!active || Platform.OS !== 'web') {
      return undefined;
    }
    const listener = (event: Event): void => handle(event);
    window.addEventListener(name, listener, true);
    return () => window.removeEventListener(name, listener, true);
  }, [name, active]);
}
