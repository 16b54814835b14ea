import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {startTransition, useCallback, useState} from 'react';

/** Like `useIsFocused`, but the redraw that it causes never delays the switch. */
export function useIsInFront(): boolean {
  const navigation = useNavigation();
  const [isInFront, setInFront] = useState(() => navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setInFront(true));
      return () => startTransition(() => setInFront(false));
    }, []),
  );
  return isInFront;
}
