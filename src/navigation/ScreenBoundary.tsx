import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {CrashScreen} from '../screens/launch/CrashScreen';

/** A screen that crashes leaves the rest of the app standing, one step back. */
export function ScreenBoundary({children}: PropsWithChildren): ReactElement {
  const navigation = useNavigation();

  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onReset={() => navigation.canGoBack() && navigation.goBack()}>
      {children}
    </ErrorBoundary>
  );
}
