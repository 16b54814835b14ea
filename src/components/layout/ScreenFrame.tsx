import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {fills} from '../../theme/fills';
import {Fade} from '../artwork/Fade';

interface ScreenFrameProps {
  /** Holds the main button, clear of the keyboard and the home bar. */
  footer?: ReactNode;
  surface?: 'page' | 'card';
  children: ReactNode;
}

/** What every screen outside the tabs stands on. It has no header. */
export function ScreenFrame({
  footer,
  surface = 'page',
  children,
}: ScreenFrameProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const frame = useSafeAreaFrame();

  return (
    <View
      className={`flex-1 ${fills[surface].className}`}
      style={{paddingBottom: bottom}}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={frame.y}
        className="flex-1">
        <View className="flex-1">{children}</View>
        {footer ? (
          <View className="gap-2 px-gutter pb-4 pt-1">
            <Fade to={surface} />
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
