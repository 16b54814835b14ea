const forPhones = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as`, which the React Native preset does not cover.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};

// Browsers run today's syntax as it is, and worklets as plain functions.
const forBrowsers = {
  presets: [
    ['@babel/preset-react', {runtime: 'automatic', importSource: 'nativewind'}],
    '@babel/preset-typescript',
  ],
  plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
};

module.exports = api =>
  api.caller(caller => caller?.name === 'babel-loader')
    ? forBrowsers
    : forPhones;
