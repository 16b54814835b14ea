import {NavigationContext} from '@react-navigation/native';
import {use, useEffect} from 'react';

const leavings = ['blur', 'beforeRemove'] as const;

/**
 * A modal would stay on over the screen that Back or a link has led to, or in
 * the way of the question that its own screen asks first.
 */
export function useCloseOnLeave(open: boolean, onClose: () => void): void {
  const screen = use(NavigationContext);
  useEffect(() => {
    if (!open || !screen) {
      return;
    }
    const stops = leavings.map(name =>
      screen.addListener(name, () => onClose()),
    );
    return () => stops.forEach(stop => stop());
  }, [screen, open, onClose]);
}
