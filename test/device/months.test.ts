import {addLocalDays} from '@turnout/contract';
import fc from 'fast-check';
import {
  addMonths,
  daysAround,
  monthOf,
} from '../../src/device/browser/timePicker/months';

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-03-31', -1, '2028-02-29'],
  ['2027-12-15', 1, '2028-01-15'],
])('%s moved by %i months is %s', (day, months, moved) => {
  expect(addMonths(day, months)).toBe(moved);
});

test('the grid starts on a Monday and holds the whole month', () => {
  fc.assert(
    fc.property(fc.nat(3650), offset => {
      const day = addLocalDays('2027-01-01', offset);
      const days = daysAround(day);
      expect(new Date(days[0]).getUTCDay()).toBe(1);
      expect(days.slice(0, 7)).toContain(`${monthOf(day)}-01`);
      expect(days).toContain(day);
    }),
  );
});
