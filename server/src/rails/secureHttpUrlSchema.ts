import { z } from 'zod';
import { isLoopbackUrl } from './isLoopbackUrl';

export const secureHttpUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    url => new URL(url).protocol === 'https:' || isLoopbackUrl(url),
    'Expected https, or a loopback address',
  );
