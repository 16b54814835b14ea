import {useColorScheme} from 'react-native';
import {type Colors, palette} from './palette';

export function useThemeName(): keyof typeof palette {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For what takes no class name: SVG, icons, navigation and the map. */
export function useColors(): Colors {
  return palette[useThemeName()];
}
