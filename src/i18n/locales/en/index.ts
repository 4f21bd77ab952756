import common from './common.json';
import errors from './errors.json';

export const en = {
  common,
  errors,
};
