import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {PitchHero} from '../../../components/artwork/PitchHero';
import {ScreenFrame} from '../../../components/layout/ScreenFrame';
import {StatusBarOnArtwork} from '../../../components/layout/StatusBarOnArtwork';
import {useFormScrolling} from '../../../components/layout/useFormScrolling';
import {Text} from '../../../components/Text';

/** What the form and its footer need; the picture gets the rest. */
const FORM_HEIGHT = 534;
const HERO_HEIGHT = {min: 120, max: 310};

interface GuestFrameProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  footer: ReactNode;
}

export function GuestFrame({
  title,
  subtitle,
  footer,
  children,
}: GuestFrameProps): ReactElement {
  const spare = useWindowDimensions().height - FORM_HEIGHT;
  const heroHeight = Math.min(
    Math.max(spare, HERO_HEIGHT.min),
    HERO_HEIGHT.max,
  );

  return (
    <ScreenFrame surface="card" footer={footer}>
      <StatusBarOnArtwork barStyle="light-content" />
      <ScrollView {...useFormScrolling()} bounces={false}>
        <PitchHero height={heroHeight} />
        <View className="-mt-7 gap-4 rounded-t-sheet bg-card px-gutter pt-6">
          <View>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text tone="quiet">{subtitle}</Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
