import {readFileSync} from 'node:fs';
import {theme} from '../../tailwind.config';

// Each of these would otherwise show only on a phone.

const ANDROID = 'android/app/src/main';
const read = (path: string) => readFileSync(path, 'utf8');
const fonts = Object.values(theme.extend.fontFamily).map(
  ([name]) => `${name}.ttf`,
);

test.each(fonts)('%s is linked into both projects', font => {
  const original = readFileSync(`src/assets/fonts/${font}`);
  expect(original.equals(readFileSync(`${ANDROID}/assets/fonts/${font}`))).toBe(
    true,
  );
  expect(read('ios/Turnout/Info.plist')).toContain(`<string>${font}</string>`);
  expect(read('ios/Turnout.xcodeproj/project.pbxproj')).toContain(
    `${font} in Resources`,
  );
});

test('the date picker is patched, or iOS would crash at launch', () => {
  const {codegenConfig} = JSON.parse(
    read(require.resolve('react-native-date-picker/package.json')),
  );
  expect(Object.keys(codegenConfig.ios)).toEqual(['componentProvider']);
});

test('location and the map use one version of Play services', () => {
  const versionIn = (path: string) =>
    /playServicesLocationVersion\W+([\d.]+)/i.exec(read(path))?.[1];
  expect(versionIn('android/build.gradle')).toMatch(/^\d/);
  expect(versionIn('android/build.gradle')).toBe(
    versionIn('node_modules/react-native-maps/android/build.gradle'),
  );
});
