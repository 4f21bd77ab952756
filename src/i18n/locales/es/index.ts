import common from './common.json';
import device from './device.json';
import errors from './errors.json';

export const es = {
  common,
  device,
  errors,
};
