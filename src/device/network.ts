import type {Subscribe} from './subscription';

export interface NetworkService {
  /** Hears whether the device is online: straight away, then on each change. */
  subscribe: Subscribe<boolean>;
}
