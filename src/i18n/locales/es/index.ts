import common from './common.json';
import errors from './errors.json';

export const es = {
  common,
  errors,
};
