import type { Validator } from 'react-admin';
import type { ZodType } from 'zod';

/** Checks an input with the schema that the server applies to it. */
export function createValidator(schema: ZodType, message: string): Validator {
  return value => (schema.safeParse(value).success ? undefined : message);
}
