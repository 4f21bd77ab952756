import { z } from 'zod';

function isKnownTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z][\w+/-]{1,63}$/)
  .refine(isKnownTimeZone, 'Expected an IANA time zone such as Europe/Madrid');
