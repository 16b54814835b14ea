import './global.css';
import './translations';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ServicesContext} from './src/hooks/useServices';
import {SessionSwitch} from './src/navigation/SessionSwitch';
import {AppFrame} from './src/screens/launch/AppFrame';
import {CrashScreen} from './src/screens/launch/CrashScreen';
import type {Services} from './src/services/Services';

export function App({services}: {services: Services}): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <AppFrame>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <SessionSwitch />
          </ErrorBoundary>
        </AppFrame>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
