import errors from './errors.json';

export const en = {
  errors,
};
