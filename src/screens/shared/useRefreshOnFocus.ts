import {useFocusEffect} from '@react-navigation/native';
import type {ReadName} from '@turnout/contract';
import {useCallback} from 'react';
import {refreshReads} from '../../hooks/api/useWrite';

/** A tab stays mounted, so coming back to it would otherwise read nothing. */
export function useRefreshOnFocus(name: ReadName): void {
  useFocusEffect(useCallback(() => void refreshReads([name]), [name]));
}
