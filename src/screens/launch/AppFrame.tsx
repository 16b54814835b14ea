import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {ToastHost} from '../../components/feedback/ToastHost';
import {BannerFrame} from '../../components/layout/BannerFrame';
import {useConnectionWatch} from '../../hooks/useConnectionWatch';
import {useConnection, useIsOffline} from '../../store/connection';
import {useThemeName} from '../../theme/useColors';

/** What surrounds every screen: the offline banner and toasts. */
export function AppFrame({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const hasNetwork = useConnection(connection => connection.hasNetwork);
  const cause = hasNetwork ? 'shared.serverOffline' : 'shared.offline';
  const isDark = useThemeName() === 'dark';
  useConnectionWatch();

  return (
    <View role="main" className="flex-1">
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <BannerFrame message={isOffline ? t(cause) : null}>
        {children}
      </BannerFrame>
      <ToastHost />
    </View>
  );
}
