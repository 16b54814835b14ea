import {
  codeFrom,
  codeLength,
  homeAt,
  linkCodeSchema,
  postalLookupKeys,
  resetSchema,
} from '@turnout/contract';
import fc from 'fast-check';

describe('a link’s code', () => {
  const codes = fc
    .uint8Array({minLength: codeLength, maxLength: codeLength})
    .map(codeFrom);

  test('uses each of 32 unmistakable symbols equally often', () => {
    const symbols = Array.from(
      {length: 256},
      (_, byte) => codeFrom(new Uint8Array(codeLength).fill(byte))[0],
    );
    expect(symbols.sort().join('')).toMatch(/^(?:([^ILOU])\1{7}){32}$/);
    expect(new Set(symbols).size).toBe(32);
  });

  test.each([
    ['as given', code => code],
    ['in lower case', code => code.toLowerCase()],
    ['without its dash', code => code.replace('-', '')],
    ['with spaces and a long dash', code => ` ${code.replace('-', ' – ')}\n`],
    ['with O for 0', code => code.replaceAll('0', 'O')],
    ['with l for 1', code => code.replaceAll('1', 'l')],
    [
      'in full-width letters',
      code =>
        code.replace(/./g, c => String.fromCharCode(c.charCodeAt(0) + 0xfee0)),
    ],
    ['in a message', code => `Join! https://turnout.example/i/${code}?a=1.`],
    ['in an app link', code => `turnout://invite/${code}`],
    ['in a link in capitals', code => `HTTPS://TURNOUT.EXAMPLE/I/${code}`],
  ])('is read %s', (_how, type) => {
    fc.assert(
      fc.property(codes, code => {
        expect(linkCodeSchema.parse(type(code))).toBe(code);
      }),
    );
  });

  test.each(['', 'ABCDE', 'ABCDE-FGHJ', 'ABCDE-FGHJKM', '🏑🏑🏑🏑🏑'])(
    '%j is not one',
    typed => {
      const {error} = linkCodeSchema.safeParse(typed);
      expect(error.issues).toMatchObject([{message: 'link_code_invalid'}]);
    },
  );
});

test.each(['012345', '012 345', ' 012-345\n', '０１２３４５'])(
  'the reset code %j is 012345',
  typed => {
    expect(resetSchema.shape.code.parse(typed)).toBe('012345');
  },
);

test.each([
  ['02134', ['02134']],
  [' 606 22 ', ['60622']],
  ['60622-1234', ['606221234', '60622']],
  ['60622 – 1234', ['606221234', '60622']],
  ['６０６２２', ['60622']],
  ['sw1a 1aa', ['SW1A1AA']],
])('the postal code %j is looked up as %j', (typed, keys) => {
  expect(postalLookupKeys(typed)).toEqual(keys);
});

test('a home is its postal code’s place, or wholly empty', () => {
  const place = {code: '60622', place: 'Chicago', lat: 41.9, lng: -87.68};
  expect([place, null].map(homeAt)).toEqual([
    {homePostalCode: '60622', homeLat: 41.9, homeLng: -87.68},
    {homePostalCode: null, homeLat: null, homeLng: null},
  ]);
});
