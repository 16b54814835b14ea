import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {ToastHost} from '../../src/components/feedback/ToastHost';
import {createBrowserAlerts} from '../../src/device/browser/browserAlerts';
import {reminderIn} from '../support/reminders';

const MINUTE = 60_000;
const wait = (minutes: number) =>
  act(() => jest.advanceTimersByTime(minutes * MINUTE));

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />);
});

test('a reminder shows as a toast on time, and a tap opens its path', async () => {
  const alerts = createBrowserAlerts();
  const open = jest.fn();
  alerts.onOpen(open);
  await alerts.setReminders([
    reminderIn(-1),
    reminderIn(2),
    reminderIn(60_000),
  ]);

  wait(0.01);
  expect(screen.queryByText('Futsal')).toBeNull();
  wait(1.99);
  fireEvent.press(screen.getByText('Futsal'));
  expect(open).toHaveBeenCalledWith('/events/1');
});

test('a reminder that is no longer in the set never shows', async () => {
  const alerts = createBrowserAlerts();
  await alerts.setReminders([reminderIn(2)]);
  await alerts.setReminders([]);
  wait(2);
  expect(screen.queryByText('Futsal')).toBeNull();
});
