import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Defender from '../../assets/avatars/01.svg';
import Forward from '../../assets/avatars/03.svg';
import Centre from '../../assets/avatars/06.svg';
import StreetPitch from '../../assets/venues/street-pitch.svg';
import {gradients} from '../../theme/artColors';
import {shadows} from '../../theme/shadows';
import {Text} from '../Text';
import {Gradient} from './Gradient';
import {Logo} from './Logo';

const scene = {width: 540, height: 332};
const players = [
  {Picture: Defender, left: 172, top: 192},
  {Picture: Centre, left: 278, top: 140},
  {Picture: Forward, left: 364, top: 112},
];

/** A face, and the form's panel that lies over the picture's lower edge. */
const ROOM_FOR_PLAYER = 76;

/** The signed-out screens' picture, with the app's name. It reaches under the status bar. */
export function PitchHero({height = 310}: {height?: number}): ReactElement {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const inView = players.filter(each => each.top + ROOM_FOR_PLAYER <= height);

  return (
    <View
      className="overflow-hidden"
      style={{height: top + height, paddingTop: top}}>
      <Gradient {...gradients.dusk} />
      <View
        aria-hidden
        className="absolute inset-x-0 items-center"
        style={{top: top - 8}}>
        <View style={scene}>
          <StreetPitch {...scene} />
          {inView.map(({Picture, ...position}) => (
            <View
              key={position.left}
              className="absolute rounded-full bg-snow p-[3px]"
              style={[position, shadows.floating]}>
              <View className="overflow-hidden rounded-full">
                <Picture width={44} height={44} />
              </View>
            </View>
          ))}
        </View>
      </View>
      <View className="flex-row items-center gap-1.5 px-gutter pt-7">
        <Logo size={40} />
        <Text variant="title" tone="snow" maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </Text>
      </View>
    </View>
  );
}
