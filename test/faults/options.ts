import { z } from 'zod';

const countSchema = z.coerce.number().int().nonnegative();

export const optionsSchema = z.object({
  seed: countSchema.default(1),
  /** For each route; each parser gets a hundred times as many. */
  inputs: countSchema.default(3),
  operations: countSchema.default(300),
  kills: countSchema.default(2),
  cuts: countSchema.default(1),
});

/** `main.ts` sets the variable. The defaults are for a quick run, as in `npm test`. */
export const OPTIONS = optionsSchema.parse(
  JSON.parse(process.env.FAULT_OPTIONS ?? '{}'),
);
