import fc from 'fast-check';

const nobody = '00000000-0000-0000-0000-000000000000';

const texts = good => [
  ...[
    '',
    '  ',
    '%_\\',
    "'; --",
    '\u0301\u0301',
    '\uFDFA\uFDFA',
    '\uFFFF\uFFFF',
  ],
  ...['\0', '\uD83C', '\uDFD1', '\r\nBcc: x'].map(odd => good + odd),
  // U+0958 doubles in length as it is normalised.
  ...[30, 60, 500].flatMap(n => ['🏑'.repeat(n), '\u0958'.repeat(n)]),
];

const numbers = [0, 0.5, 90, 180, 5e-324, 2 ** 31, 2 ** 53, 1e308].flatMap(
  n => [n, -n],
);

const instants = [
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00+23:59',
  '2027-02-30T18:00:00Z',
  '2027-03-01T23:59:60Z',
  '2027-03-02T18:00:00.123456789012-23:59',
  '2999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
  'infinity',
];

const cursors = [
  ...['', '_', '1_1', `1_${nobody}\0`, `1_${nobody}\n`],
  ...['-1', '1e9', '9'.repeat(18), '9'.repeat(19)].map(n => `${n}_${nobody}`),
];

const zones = [
  'Mars/Base',
  'utc',
  '+05:30',
  'EST5EDT',
  'Etc/GMT-14',
  'Factory',
];

/** Values close enough to a good one to get past a check of its type. */
function nearMisses(field, good) {
  if (typeof good === 'number') {
    return numbers;
  }
  if (Array.isArray(good)) {
    const spoiled = nearMisses(field, good[0]).map(item => [...good, item]);
    return [[], Array(50).fill(good[0]), ...spoiled];
  }
  if (/^id$|Ids?$/.test(field)) {
    return [nobody, `${good}\0`, `{${good}}`, '1'];
  }
  if (/^\d{4}-\d\d-\d\dT/.test(good)) {
    return instants;
  }
  const special = {cursor: cursors, timeZone: zones}[field];
  return special ?? (typeof good === 'string' ? texts(good) : ['false']);
}

const anything = fc.oneof(
  fc.jsonValue({maxDepth: 2, stringUnit: 'binary'}),
  fc.string({unit: fc.nat(0xffff).map(unit => String.fromCharCode(unit))}),
  fc.double(),
);

export function badValues(field, good, seed) {
  const wrongTypes = [undefined, null, [good, good], {toString: good}];
  const random = fc.sample(anything, {seed, numRuns: 4});
  return [...wrongTypes, ...random, ...nearMisses(field, good)];
}
