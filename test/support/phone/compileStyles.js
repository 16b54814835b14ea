const {execFileSync} = require('node:child_process');
const {mkdirSync, writeFileSync} = require('node:fs');
const {cssToReactNativeRuntime} = require('react-native-css-interop/css-to-rn');

/** Does for Jest what NativeWind does for Metro, so that class names count. */
module.exports = function compileStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {env: {...process.env, NATIVEWIND_OS: 'ios'}, stdio: 'pipe'},
  );
  const styles = cssToReactNativeRuntime(css, {
    inlineRem: 16,
    grouping: ['^group(/.*)?'],
    ignorePropertyWarningRegex: ['^--tw-'],
  });
  mkdirSync('.cache', {recursive: true});
  writeFileSync('.cache/native-styles.json', JSON.stringify(styles));
};
