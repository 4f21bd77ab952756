import { countrySchema } from '@orilla/contract/countries';
import { z } from 'zod';
import { secureHttpUrlSchema } from '../secureHttpUrlSchema';

export const smsSettingsSchema = z.object({
  /** The address of smsbox's `/cgi-bin/sendsms`. */
  KANNEL_URL: secureHttpUrlSchema,
  KANNEL_USERNAME: z.string().min(1),
  KANNEL_PASSWORD: z.string().min(1),
  SMS_FROM: z.string().min(1),
  /** The countries that are texted, as in `ES,AR,PE`. The list limits toll fraud. */
  SMS_COUNTRIES: z.preprocess(
    value => (typeof value === 'string' ? value.trim().split(/[\s,]+/) : value),
    z.array(countrySchema),
  ),
});
