const {StyleSheet} = require('nativewind');
// Under Jest NativeWind leaves this out, and View and Text would ignore classes.
require('react-native-css-interop/dist/runtime/components');

StyleSheet.registerCompiled(require('../../../.cache/native-styles.json'));
