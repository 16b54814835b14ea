const plugin = require('tailwindcss/plugin');
const {palette} = require('./src/theme/palette');

const kebabCase = role => role.replace(/[A-Z]/g, '-$&').toLowerCase();
const variableOf = role => `--color-${kebabCase(role)}`;
const channelsOf = hex =>
  hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16))
    .join(' ');

const variablesOf = colors =>
  Object.fromEntries(
    Object.entries(colors).map(([role, hex]) => [
      variableOf(role),
      channelsOf(hex),
    ]),
  );

const roleColors = Object.fromEntries(
  Object.keys(palette.light).map(role => [
    kebabCase(role),
    `rgb(var(${variableOf(role)}) / <alpha-value>)`,
  ]),
);

const systemThemes = plugin(({addBase}) =>
  addBase({
    ':root': variablesOf(palette.light),
    '@media (prefers-color-scheme: dark)': {':root': variablesOf(palette.dark)},
  }),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './{src,dev}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Each weight is a font file of its own, so `font-bold` names a family.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {transparent: 'transparent', ...roleColors},
    fontSize: {
      '2xs': ['11px', '16px'],
      xs: ['12px', '18px'],
      sm: ['14px', '20px'],
      base: ['16px', '24px'],
      xl: ['20px', '28px'],
      '2xl': ['24px', '32px'],
      '3xl': ['32px', '44px'],
    },
    extend: {
      fontFamily: {
        regular: ['Poppins-Regular', 'system-ui', 'sans-serif'],
        semibold: ['Poppins-SemiBold', 'system-ui', 'sans-serif'],
        bold: ['Poppins-Bold', 'system-ui', 'sans-serif'],
      },
      borderRadius: {field: '16px', card: '24px', sheet: '28px'},
      spacing: {gutter: '20px', touch: '44px'},
      // On phones `border-hairline` would also be a width, on all four sides.
      borderWidth: {hairline: undefined},
      maxWidth: {app: '450px'},
      screens: {roomy: '360px'},
    },
  },
  plugins: [systemThemes],
};
