import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Glow, type GlowProps} from '../artwork/Glow';
import {Text} from '../Text';
import {HeaderBar} from './HeaderBar';
import {ScreenFrame} from './ScreenFrame';
import {useFormScrolling} from './useFormScrolling';

interface StackScreenProps {
  title: string;
  onBack?: () => void;
  glow?: GlowProps['color'];
  glowFrom?: GlowProps['from'];
  /** False for a body that scrolls itself, such as a list; it then sets its own gutters. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  onBack,
  glow,
  glowFrom,
  scroll = true,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const scrolling = useFormScrolling();

  return (
    <ScreenFrame footer={footer}>
      {glow && (
        <View className="pointer-events-none absolute inset-x-0 top-0 h-72">
          <Glow color={glow} from={glowFrom} />
        </View>
      )}
      <HeaderBar onBack={onBack} backVariant="outline">
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={2}
          className="text-center">
          {title}
        </Text>
      </HeaderBar>
      {scroll ? (
        <ScrollView
          {...scrolling}
          contentContainerClassName="grow gap-3 px-gutter pb-6 pt-1">
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
    </ScreenFrame>
  );
}
