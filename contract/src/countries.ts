import { isSupportedCountry } from 'libphonenumber-js/mobile';
import { z } from 'zod';

/** An ISO 3166-1 alpha-2 code. */
export const countrySchema = z
  .string()
  .length(2)
  .toUpperCase()
  .refine((code): boolean => isSupportedCountry(code), 'Unknown country code');
