import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescript from 'typescript-eslint';

const appShell = ['App.tsx', 'index.js', 'index.web.js', 'translations'];
const app = [...appShell, 'src'];
const tooling = ['dev', 'test', 'e2e', 'bench'];
const inApp = (...folders) => folders.map(folder => `src/${folder}`);

// A request goes one way: screen → hook → API interface → route → use case.
const forbiddenImports = [
  {target: 'contract', from: [...app, 'server', ...tooling]},
  {target: 'server', from: [...appShell, ...tooling]},
  // Mail and web pages are drawn in the app's colours.
  {
    target: 'server',
    from: 'src',
    except: ['theme/palette.ts', 'theme/artColors.ts'],
  },
  {target: app, from: ['server', ...tooling]},
  {target: inApp('hooks'), from: inApp('screens', 'navigation')},
  {
    target: inApp('store', 'device'),
    from: inApp('screens', 'navigation', 'hooks'),
  },
  {
    target: inApp('services'),
    from: inApp('screens', 'navigation', 'hooks', 'store', 'components'),
  },
  {
    target: inApp('components', 'theme', 'assets', 'utils'),
    from: inApp('screens', 'navigation', 'hooks', 'store', 'services'),
  },
];

const phoneLibraries = [
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-date-picker',
  'react-native-geolocation-service',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
];

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'dist',
    '.cache',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': ['error', {zones: forbiddenImports}],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/device/phone/**'],
    rules: {'no-restricted-imports': ['error', ...phoneLibraries]},
  },
  {
    // Tool configuration is CommonJS and runs on Node.
    files: ['**/*.js'],
    rules: {'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off'},
  },
);
