module.exports = api => {
  // webpack needs ES modules left as they are to drop unused code.
  const isWebpack = api.caller(caller => caller?.name === 'babel-loader');

  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        {disableImportExportTransform: isWebpack},
      ],
      'nativewind/babel',
    ],
    // zod uses `export * as`, which the React Native preset does not cover.
    plugins: isWebpack ? [] : ['@babel/plugin-transform-export-namespace-from'],
  };
};
