import {crestColors} from '../../../src/theme/artColors';
import {fills} from '../../../src/theme/fills';
import {palette} from '../../../src/theme/palette';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isReadable(...pair) {
  const levels = pair.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels) >= 4.5;
}

const textTones = ['ink', 'quiet', 'link', 'danger', 'success', 'warning'];
const softFills = Object.keys(fills).filter(fill => fill.endsWith('Soft'));
const textOnGround = [
  ...textTones.flatMap(tone => [
    [tone, 'page'],
    [tone, 'card'],
  ]),
  ...Object.entries(fills).map(([fill, {content}]) => [content, fill]),
  ...softFills.map(fill => ['quiet', fill]),
  ['warning', 'yellowSoft'],
];

test.each(Object.entries(palette))(
  'text reaches 4.5:1 in the %s theme',
  (_, colors) => {
    expect(
      textOnGround.filter(
        ([text, ground]) => !isReadable(colors[text], colors[ground]),
      ),
    ).toEqual([]);
  },
);

test('initials reach 4.5:1 on every crest', () => {
  expect(
    crestColors.filter(({initials, shield}) => !isReadable(initials, shield)),
  ).toEqual([]);
});
