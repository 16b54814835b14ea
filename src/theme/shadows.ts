import {StyleSheet} from 'react-native';

// Styles, not classes: NativeWind turns a shadow class into Android's much harder elevation.
export const shadows = StyleSheet.create({
  card: {boxShadow: '0 4px 12px rgba(0, 0, 0, 0.04)'},
  floating: {boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)'},
  pin: {boxShadow: '0 2px 4px rgba(0, 0, 0, 0.24)'},
});
