import type {ReactNode} from 'react';
import {View} from 'react-native';
import DatePicker from 'react-native-date-picker';
import type {TimePickerProps} from '../timePicker';
import {toUtcDate, toWallClock} from '../wallClock';

export function PhoneTimePicker({
  value,
  minDay,
  maxDay,
  onChange,
}: TimePickerProps): ReactNode {
  return (
    <View className="items-center">
      <DatePicker
        mode="datetime"
        timeZoneOffsetInMinutes={0}
        date={toUtcDate(value)}
        minimumDate={toUtcDate(`${minDay}T00:00`)}
        maximumDate={toUtcDate(`${maxDay}T23:59`)}
        onDateChange={date => onChange(toWallClock(date))}
      />
    </View>
  );
}
