const {StyleSheet} = require('nativewind');

StyleSheet.registerCompiled(require('../../../.cache/native-styles.json'));
