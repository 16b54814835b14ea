import type {Device} from '../Device';
import {createSocketPush, type PushBackend} from '../socketPush';
import {createPhoneAlerts, showNotification} from './phoneAlerts';
import {phoneLocation} from './phoneLocation';
import {PhoneMap} from './PhoneMap';
import {createPhoneNetwork} from './phoneNetwork';
import {phoneSharing} from './phoneSharing';
import {PhoneTimePicker} from './PhoneTimePicker';

/** What the Android and iOS projects hand to the root component as its props. */
export interface BuildSettings {
  /** The server's origin. */
  apiUrl: string;
  /** False in an Android build with no Maps key, where mounting a map crashes. */
  hasMap: boolean;
}

interface PhoneOptions {
  settings: BuildSettings;
  pushBackend: PushBackend;
}

export function createPhoneDevice({
  settings,
  pushBackend,
}: PhoneOptions): Device {
  return {
    map: {load: async () => (settings.hasMap ? PhoneMap : null)},
    location: phoneLocation,
    push: createSocketPush(pushBackend, showNotification),
    alerts: createPhoneAlerts(),
    network: createPhoneNetwork(settings.apiUrl),
    sharing: phoneSharing,
    TimePicker: PhoneTimePicker,
  };
}
