import {act, fireEvent, render, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {createRef} from 'react';
import NativeMap, {Marker} from 'react-native-maps';
import type {MapHandle, MapViewProps} from '../../../src/device/map';
import {createPhoneDevice} from '../../../src/device/phone/createPhoneDevice';
import {PhoneMap} from '../../../src/device/phone/PhoneMap';
import {toBounds, toCamera, toRegion} from '../../../src/device/phone/region';

const center = {lat: 42, lng: -88};
const region = {
  latitude: 42,
  longitude: -88,
  latitudeDelta: 1,
  longitudeDelta: 2,
};
const onSettle = jest.fn();

const mapWith = (props: Partial<MapViewProps>) => (
  <PhoneMap
    label="Map"
    initialCamera={{center, zoom: 13}}
    padding={{top: 100, bottom: 300}}
    markers={[]}
    onSettle={onSettle}
    {...props}
  />
);

function becomeReady() {
  return act(async () => {
    screen.root.props.onMapReady();
    screen.root.props.onRegionChangeComplete({nativeEvent: {region}});
  });
}

test('reports what is in view when it settles', async () => {
  render(mapWith({}));
  await becomeReady();
  expect(onSettle).toHaveBeenCalledWith(
    {south: 41.5, west: -89, north: 42.5, east: -87},
    expect.objectContaining({center}),
  );
});

test('keeps a move that is asked for before the map is ready', async () => {
  const animate = jest
    .spyOn(NativeMap.prototype, 'animateToRegion')
    .mockImplementation();
  const ref = createRef<MapHandle>();
  render(mapWith({ref}));

  await act(async () =>
    ref.current?.moveTo({center: {lat: 60, lng: 25}, zoom: 12}),
  );
  expect(animate).not.toHaveBeenCalled();
  await becomeReady();
  await becomeReady();
  expect(animate.mock.calls).toMatchObject([
    [{latitude: 60, longitude: 25}, 400],
  ]);
});

test('of 300 markers only the changed one is drawn again, and presses stay current', async () => {
  const Content = jest.fn(() => null);
  const markers = (changed: number, onPress: (index: number) => void) =>
    Array.from({length: 300}, (_, index) => ({
      id: String(index),
      position: {...center},
      label: `Venue ${index}`,
      content: <Content />,
      contentKey: index === changed ? 'busy' : 'plain',
      onPress: () => onPress(index),
    }));
  render(mapWith({markers: markers(-1, jest.fn())}));
  await becomeReady();
  expect(Content).toHaveBeenCalledTimes(300);

  const onPress = jest.fn();
  screen.rerender(mapWith({markers: markers(7, onPress)}));
  expect(Content).toHaveBeenCalledTimes(301);
  fireEvent.press(screen.UNSAFE_getAllByType(Marker)[12]);
  expect(onPress.mock.calls).toEqual([[12]]);
});

test('a camera survives the trip through a region', () => {
  fc.assert(
    fc.property(
      fc.double({min: 1, max: 18, noNaN: true}),
      fc.integer({min: 320, max: 1024}),
      (zoom, width) => {
        const camera = toCamera(toRegion({center, zoom}, width), width);
        expect(camera).toEqual({center, zoom: expect.closeTo(zoom)});
      },
    ),
  );
});

test.each([
  [
    {longitude: 179, longitudeDelta: 4},
    {west: 177, east: -179},
  ],
  [
    {longitude: 179, longitudeDelta: -356},
    {west: 177, east: -179},
  ],
  [
    {latitudeDelta: 170, longitudeDelta: 360},
    {north: 90, west: -180, east: 180},
  ],
])('bounds stay on the globe for %o', (edge, bounds) => {
  expect(toBounds({...region, ...edge})).toMatchObject(bounds);
});

test.each([
  [true, PhoneMap],
  [false, null],
])('a build offers a map only if it has one (%s)', async (hasMap, view) => {
  const serverUrl = 'https://turnout.test';
  const {map} = createPhoneDevice({
    settings: {apiUrl: serverUrl, hasMap},
    pushBackend: {
      serverUrl,
      watchSession: jest.fn(),
      saveDeviceToken: jest.fn(),
      listNotifications: jest.fn(),
    },
  });
  expect(await map.load()).toBe(view);
});
