import {
  countCharacters,
  matchesMidWord,
  multiLine,
  singleLine,
} from '@turnout/contract';
import fc from 'fast-check';

const length = {min: 2, max: 30};
const line = singleLine(length, 'display_name_length');
const lines = multiLine(length, 'description_length');

const refusalOf = (schema, text) =>
  schema.safeParse(text).error?.issues[0].message;

test.each([
  'Zoë Ångström',
  '李小龙',
  'Дмитрий',
  'علی\u200Cرضا',
  'क्षत्रिय',
  '👩‍👩‍👧 🇫🇮 👍🏽 ❤️',
  '<b>"O\'Neil" & %_\\',
])('%s is kept as it is', text => {
  expect([line.parse(text), lines.parse(text)]).toEqual([text, text]);
});

test.each([
  ['  Ana \t\u00A0K\n', 'Ana K', 'Ana \t\u00A0K'],
  ['One\r\nTwo\rThree', 'One Two Three', 'One\nTwo\nThree'],
  ['Zoe\u0308', 'Zoë', 'Zoë'],
  ['\uFEFF A\u200Bna \u2060', 'Ana', 'Ana'],
])('%j is tidied', (typed, asLine, asLines) => {
  expect([line.parse(typed), lines.parse(typed)]).toEqual([asLine, asLines]);
});

test.each(['An\0a', 'An\u001Ba', 'Ana\uD83C', '\uDFD1Ana'])(
  '%j is unreadable',
  text => {
    expect(refusalOf(line, text)).toBe('unreadable_text');
    expect(refusalOf(lines, text)).toBe('unreadable_text');
  },
);

test.each(['', ' A ', '\u200B\u200B', '\u200D\u200D', '\u3164 \u200E'])(
  '%j is too short',
  text => {
    expect(refusalOf(line, text)).toBe('display_name_length');
  },
);

test('limits count characters, not bytes or UTF-16 units', () => {
  const characters = fc.constantFrom('a', 'ß', 'e\u0301', '龙', '🏑', '𠮷');
  const typed = fc.array(characters, {maxLength: 34, size: 'max'});
  fc.assert(
    fc.property(typed, list => {
      const text = ` ${list.join('')}\n`;
      expect(countCharacters(text)).toBe(list.length);
      expect(line.safeParse(text).success).toBe(
        list.length >= 2 && list.length <= 30,
      );
    }),
  );
});

test.each([
  ['line', line],
  ['text', lines],
])(
  'an accepted %s can be stored, and sent again unchanged',
  (_kind, schema) => {
    const unit = fc.oneof(
      fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
      fc.constantFrom(...'e \n\r\t\u0301\u200B\u200D\u2000\u2028\uFEFF\uD83C'),
    );
    fc.assert(
      fc.property(fc.string({unit, maxLength: 40, size: 'max'}), typed => {
        const {success, data} = schema.safeParse(typed);
        fc.pre(success);
        expect(schema.parse(data)).toBe(data);
        expect(Buffer.from(data).toString()).toBe(data);
        expect(data).toMatch(/^[^\0]{2,30}$/u);
      }),
    );
  },
);

test('two letters must start a word, bar in scripts written without spaces', () => {
  const searches = ['an', 'ан', 'ana', '小龙', 'さく', '민준'];
  expect(searches.filter(matchesMidWord)).toEqual(searches.slice(2));
});
