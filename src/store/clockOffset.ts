import type {ClockOffset} from '../services/Clock';
import {createStoredStore} from './deviceStorage';

/** Stored, so that a device with the wrong time still knows better offline. */
export const useClockOffset = createStoredStore<ClockOffset>('clock', {
  offsetMs: 0,
});
