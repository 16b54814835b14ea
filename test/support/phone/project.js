// Libraries that publish JSX, TypeScript or ES modules.
const uncompiled = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  'iconsax-react-native',
  'standard-navigation',
  'uuid',
];

/** A Jest project that runs `tests` under React Native's preset for a platform. */
module.exports = function phoneProject(platform, tests) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>/test'],
    testMatch: tests.map(folder => `<rootDir>/${folder}/**/*.test.{ts,tsx}`),
    clearMocks: true,
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/support/phone/Picture.ts',
      '\\.css$': '<rootDir>/test/support/phone/styles.js',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: {
      '^.+\\.(js|ts|tsx)$': [
        'babel-jest',
        {plugins: ['@babel/plugin-transform-dynamic-import']},
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${uncompiled.join('|')})`],
    globalSetup: '<rootDir>/test/support/phone/compileStyles.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/seedProperties.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/setup.ts'],
  };
};
