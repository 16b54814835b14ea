import {act, screen, userEvent} from '@testing-library/react-native';
import NativeMap from 'react-native-maps';
import {wickerPark} from '../../support/chicago';
import {openFakeBackend} from '../../support/fakeBackend';
import {launchApp} from '../../support/phone/launchApp';
import {hostedGame} from '../../support/scenes';
import {townOn} from '../../support/Town';

const town = townOn(openFakeBackend);

async function openMap(api = town.backend.api) {
  const maya = await town.signUp('Maya');
  await maya.call('updateMe', {body: {homePostalCode: '60622'}});
  await launchApp({...town.backend, api}, {as: maya});

  const map = await screen.findByLabelText('Map of places and activities');
  const {initialRegion} = screen.UNSAFE_getByType(NativeMap).props;
  const region = {
    latitude: wickerPark.lat,
    longitude: wickerPark.lng,
    latitudeDelta: 0.03,
    longitudeDelta: 0.03,
  };
  await act(async () => {
    map.props.onMapReady();
    map.props.onRegionChangeComplete({nativeEvent: {region}});
  });
  return initialRegion;
}

beforeAll(() => hostedGame(town));

test('with location denied it starts at home, and loads what comes into view', async () => {
  const start = await openMap();

  expect(start).toMatchObject({latitude: 41.9019, longitude: -87.6779});
  expect(
    await screen.findByLabelText('Wicker Park Court, Pickup floorball'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Turn on location'}),
  ).toBeOnTheScreen();
});

test('an event opened from the list paints before the server has answered', async () => {
  const {api} = town.backend;
  await openMap({
    call: (name, ...rest) =>
      name === 'getEvent' ? new Promise(() => {}) : api.call(name, ...rest),
  });

  await userEvent.press(await screen.findByText('Pickup floorball'));

  expect(
    screen.getByRole('heading', {name: 'Pickup floorball'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Up to +60 pts')).toBeOnTheScreen();
});
