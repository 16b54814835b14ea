import {fireEvent, render, screen} from '@testing-library/react-native';
import {PhoneTimePicker} from '../../../src/device/phone/PhoneTimePicker';

// Clocks in the United States skip this time, which the picker must not mind.
const SKIPPED = '2027-03-14T02:30';

test('shows and reports the wall clock, whatever the zone', () => {
  const onChange = jest.fn();
  render(
    <PhoneTimePicker
      value="2027-03-09T18:00"
      minDay="2027-03-01"
      maxDay="2027-08-30"
      onChange={onChange}
    />,
  );

  const wheel = screen.root.find(node => String(node.type) === 'RNDatePicker');
  expect(wheel.props).toMatchObject({
    timeZoneOffsetInMinutes: '0',
    minuteInterval: 1,
    date: '2027-03-09T18:00:00.000Z',
    minimumDate: '2027-03-01T00:00:00.000Z',
    maximumDate: '2027-08-30T23:59:00.000Z',
  });

  const date = `${SKIPPED}:00.000Z`;
  fireEvent(wheel, 'change', {
    nativeEvent: {id: wheel.props.id, date, timestamp: Date.parse(date)},
  });
  expect(onChange).toHaveBeenCalledWith(SKIPPED);
});
