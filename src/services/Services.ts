import type {Device} from '../device/Device';
import type {Api} from './Api';
import type {Clock} from './Clock';

/** What an entry point hands to the app. */
export interface Services {
  api: Api;
  clock: Clock;
  device: Device;
}
