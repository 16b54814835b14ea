// Hermes lacks both, and uuid and i18next look for them as they load.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import {useState} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import app from './app.json';
import {connectToServer} from './src/connectToServer';
import {createPhoneDevice} from './src/device/phone/createPhoneDevice';

function createServices(settings) {
  const {api, clock, pushBackend} = connectToServer(settings.apiUrl);
  return {api, clock, device: createPhoneDevice({settings, pushBackend})};
}

/** The native project passes its build settings as props. */
function Turnout(settings) {
  const [services] = useState(() => createServices(settings));
  return <App services={services} />;
}

AppRegistry.registerComponent(app.name, () => Turnout);
