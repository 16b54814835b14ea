import type {AlertService} from './alerts';
import type {LocationService} from './location';
import type {MapService} from './map';
import type {NetworkService} from './network';
import type {PushService} from './push';
import type {SharingService} from './sharing';
import type {TimePicker} from './timePicker';

/** Everything that the app asks of the phone or browser it runs on. */
export interface Device {
  map: MapService;
  location: LocationService;
  push: PushService;
  alerts: AlertService;
  network: NetworkService;
  sharing: SharingService;
  TimePicker: TimePicker;
}
