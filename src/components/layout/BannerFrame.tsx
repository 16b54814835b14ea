import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Banner} from '../feedback/Banner';

interface BannerFrameProps {
  /** Null while there is nothing to say. */
  message: string | null;
  children: ReactNode;
}

/** Goes around the navigator. Its own provider tells the screens what safe area the banner left. */
export function BannerFrame({
  message,
  children,
}: BannerFrameProps): ReactElement {
  return (
    <View className="flex-1 bg-page">
      {message !== null && <Banner message={message} />}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}
