import {configure} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import '../../../global.css';
import '../../../translations';
import {isOurWarning} from './libraryWarnings';
import {nativeModules} from './nativeModules';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(NativeModules, nativeModules);
setUpTests();
// React Native loads its components on first use, which can be slow.
configure({asyncUtilTimeout: 20_000});

const {warn} = console;
console.warn = (message, ...rest) =>
  isOurWarning(message) && warn(message, ...rest);
