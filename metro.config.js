const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const defaults = getDefaultConfig(__dirname);
const {assetExts, sourceExts} = defaults.resolver;

const svgAsComponents = {
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
};

// NativeWind's output holds absolute paths, so two checkouts cannot share a cache.
const cachePerCheckout = {cacheVersion: __dirname};

const config = mergeConfig(defaults, svgAsComponents, cachePerCheckout);

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  // declarations.d.ts already refers to NativeWind's types.
  disableTypeScriptGeneration: true,
});
