import type { Validator } from 'react-admin';
import { z, type ZodType } from 'zod';

/** Checks an input with the schema that the server applies to it. `message` replaces the schema's own. */
export function createValidator(schema: ZodType, message?: string): Validator {
  return value => {
    const issue = schema.safeParse(value).error?.issues[0];
    return issue && (message ?? issue.message);
  };
}

/** Unlike react-admin's `required`, it adds no asterisk: nearly every input here is required. */
export function createRequiredValidator(message: string): Validator {
  return createValidator(z.string().min(1), message);
}
