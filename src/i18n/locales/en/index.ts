import common from './common.json';
import device from './device.json';
import errors from './errors.json';

export const en = {
  common,
  device,
  errors,
};
