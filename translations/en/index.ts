import common from './common.json';
import device from './device.json';

export const en = {
  common,
  device,
};
