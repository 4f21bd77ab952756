import type { Validator } from 'react-admin';
import type { ZodType } from 'zod';

/** Checks an input with the schema that the server applies to it. `message` replaces the schema's own. */
export function createValidator(schema: ZodType, message?: string): Validator {
  return value => {
    const issue = schema.safeParse(value).error?.issues[0];
    return issue && (message ?? issue.message);
  };
}
