import {Platform} from 'react-native';
import {phoneSharing} from '../../../src/device/phone/phoneSharing';
import {nativeModules} from '../../support/phone/nativeModules';

const {RNCClipboard, RNShare} = nativeModules;
const link = {
  title: 'Futsal',
  message: 'Join me',
  url: 'https://turnout.test/i/K7M2Q',
};

function lastShared() {
  const [options] = RNShare.open.mock.lastCall;
  return {...options, url: options.url ?? options.urls[0]};
}

test('shares a link with its message', async () => {
  expect(await phoneSharing.shareLink(link)).toBe('shared');
  expect(lastShared()).toMatchObject(link);
});

test('a closed share sheet is no error', async () => {
  RNShare.open.mockResolvedValueOnce({success: false});
  expect(await phoneSharing.shareLink(link)).toBe('dismissed');
});

test('copies text', async () => {
  await phoneSharing.copy(link.url);
  expect(RNCClipboard.setString).toHaveBeenCalledWith(link.url);
});

test('hands over a calendar file in UTF-8, under a safe name', async () => {
  const ics = 'BEGIN:VCALENDAR\r\nSUMMARY:Sähly 🏑\r\nEND:VCALENDAR';
  await phoneSharing.addToCalendar({title: '../Sähly 3/3 🏑', ics});

  const {url, filename, useInternalStorage} = lastShared();
  const [header, data] = url.split(',');
  expect(header).toBe('data:text/calendar;base64');
  expect(Buffer.from(data, 'base64').toString()).toBe(ics);
  expect(filename).toBe(
    Platform.select({ios: 'Sähly-3-3.ics', android: 'Sähly-3-3'}),
  );
  expect(useInternalStorage).toBe(true);
});
