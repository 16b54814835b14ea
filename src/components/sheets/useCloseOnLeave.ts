import {NavigationContext} from '@react-navigation/native';
import {use, useEffect} from 'react';

/** A modal would stay on over the screen that Back or a link has led to. */
export function useCloseOnLeave(open: boolean, onClose: () => void): void {
  const screen = use(NavigationContext);
  useEffect(
    () => (open ? screen?.addListener('blur', () => onClose()) : undefined),
    [screen, open, onClose],
  );
}
