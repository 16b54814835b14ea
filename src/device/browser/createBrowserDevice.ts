import type {Device} from '../Device';
import {createSocketPush, type PushBackend} from '../socketPush';
import {createBrowserAlerts} from './browserAlerts';
import {browserLocation} from './browserLocation';
import {createBrowserMap, type LoadMapStyles} from './browserMap';
import {browserNetwork} from './browserNetwork';
import {browserSharing} from './browserSharing';
import {BrowserTimePicker} from './BrowserTimePicker';

interface BrowserOptions {
  loadMapStyles: LoadMapStyles;
  pushBackend: PushBackend;
}

export function createBrowserDevice({
  loadMapStyles,
  pushBackend,
}: BrowserOptions): Device {
  const {show, ...alerts} = createBrowserAlerts();
  return {
    map: createBrowserMap(loadMapStyles),
    location: browserLocation,
    push: createSocketPush(pushBackend, show),
    alerts,
    network: browserNetwork,
    sharing: browserSharing,
    TimePicker: BrowserTimePicker,
  };
}
