import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `active`, Android's Back undoes a step within the screen instead of leaving it. */
export function useAndroidBack(active: boolean, onBack: () => void): void {
  const isListening = useIsFocused() && active && Platform.OS === 'android';
  const stepBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isListening) {
      return undefined;
    }
    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => watch.remove();
  }, [isListening]);
}
