import {Linking, Platform} from 'react-native';
import {phoneLocation} from '../../../src/device/phone/phoneLocation';
import {nativeModules} from '../../support/phone/nativeModules';

const {RNFusedLocation, RNPermissions} = nativeModules;
const coords = {latitude: 41.92, longitude: -87.65, accuracy: 8};

beforeEach(() => {
  jest.useFakeTimers({now: 10_000});
  RNPermissions.request.mockResolvedValue('granted');
  RNFusedLocation.getCurrentPosition.mockImplementation((_, succeed) =>
    succeed({coords, timestamp: 8_500}),
  );
});

test('asks for a fresh, accurate position, and not for ever', async () => {
  expect(await phoneLocation.getFix()).toEqual({
    lat: 41.92,
    lng: -87.65,
    accuracy: 8,
    ageMs: 1_500,
    mocked: false,
  });
  expect(RNFusedLocation.getCurrentPosition.mock.lastCall[0]).toMatchObject({
    enableHighAccuracy: true,
    maximumAge: 0,
    timeout: 15_000,
  });
});

test('asks only for location while the app is in use', async () => {
  await phoneLocation.getFix();
  expect(RNPermissions.request.mock.calls.flat()).toEqual(
    Platform.select({
      ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
      android: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      ],
    }),
  );
});

test('an approximate position is still a position', async () => {
  RNPermissions.request.mockImplementation(async name =>
    name.includes('FINE') ? 'denied' : 'granted',
  );
  expect(await phoneLocation.getFix()).toMatchObject({lat: 41.92});
});

test('passes on that a position is mocked', async () => {
  RNFusedLocation.getCurrentPosition.mockImplementation((_, succeed) =>
    succeed({coords, timestamp: 10_200, mocked: true}),
  );
  expect(await phoneLocation.getFix()).toMatchObject({mocked: true, ageMs: 0});
});

test.each(['denied', 'blocked'])('reads no position when %s', async status => {
  RNPermissions.request.mockResolvedValue(status);
  await expect(phoneLocation.getFix()).rejects.toMatchObject({
    reason: 'denied',
  });
  expect(RNFusedLocation.getCurrentPosition).not.toHaveBeenCalled();
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
  [5, 'unavailable'],
  [-1, 'unavailable'],
])('error code %i is "%s"', async (code, reason) => {
  RNFusedLocation.getCurrentPosition.mockImplementation((_, __, fail) =>
    fail({code}),
  );
  await expect(phoneLocation.getFix()).rejects.toMatchObject({reason});
});

test.each(['denied', 'blocked'])(
  'a quiet read is null when %s',
  async status => {
    RNPermissions.check.mockResolvedValue(status);
    expect(await phoneLocation.getFixQuietly()).toBeNull();
    expect(RNPermissions.request).not.toHaveBeenCalled();
  },
);

test('a quiet read asks neither for precision nor to switch location on', async () => {
  RNPermissions.check.mockImplementation(async name =>
    name.includes('FINE') ? 'denied' : 'granted',
  );
  expect(await phoneLocation.getFixQuietly()).toMatchObject({lat: 41.92});
  expect(RNPermissions.request).not.toHaveBeenCalled();
  expect(RNFusedLocation.getCurrentPosition.mock.lastCall[0]).toMatchObject({
    showLocationDialog: false,
  });
});

test('opens the system settings', async () => {
  await phoneLocation.openSettings?.();
  expect(Linking.openSettings).toHaveBeenCalled();
});
