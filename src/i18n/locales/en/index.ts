import activity from './activity.json';
import common from './common.json';
import device from './device.json';
import errors from './errors.json';
import home from './home.json';
import receipt from './receipt.json';
import wallets from './wallets.json';

export const en = {
  activity,
  common,
  device,
  errors,
  home,
  receipt,
  wallets,
};
