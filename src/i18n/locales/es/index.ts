import errors from './errors.json';

export const es = {
  errors,
};
