import {Appearance} from 'react-native';
import {create} from 'zustand';
import {type Colors, palette} from './palette';

// One listener serves every icon. `useColorScheme` asks the browser at each
// render, and Chromium drops a change that has been asked about before it is told.
const useScheme = create(() => ({colorScheme: Appearance.getColorScheme()}));
Appearance.addChangeListener(({colorScheme}) =>
  useScheme.setState({colorScheme}),
);

export function useThemeName(): keyof typeof palette {
  return useScheme(({colorScheme}) =>
    colorScheme === 'dark' ? 'dark' : 'light',
  );
}

/** For what takes no class name: SVG, icons, navigation and the map. */
export function useColors(): Colors {
  return palette[useThemeName()];
}
