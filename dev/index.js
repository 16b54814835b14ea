import 'react-native-get-random-values';
import 'intl-pluralrules';
import {useEffect, useState} from 'react';
import {AppRegistry} from 'react-native';
import {App} from '../App';
import app from '../app.json';
import {connectToServer} from '../src/connectToServer';
import {createPhoneDevice} from '../src/device/phone/createPhoneDevice';
import {addDevMenuItems} from './addDevMenuItems';
import {movableLocation} from './movablePosition';

function createServices(settings) {
  const {api, clock, pushBackend} = connectToServer(settings.apiUrl);
  const phone = createPhoneDevice({settings, pushBackend});
  const location = movableLocation(phone.location);
  return {api, clock, device: {...phone, location}};
}

function DebugTurnout(settings) {
  const [services] = useState(() => createServices(settings));
  useEffect(() => addDevMenuItems(services.api), [services]);
  return <App services={services} />;
}

AppRegistry.registerComponent(app.name, () => DebugTurnout);
