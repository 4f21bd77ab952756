import { z } from 'zod';

/** A rail needs all of its settings or none. Returns undefined for none, and throws for some. */
export function parseRailSettings<Schema extends z.ZodObject>(
  schema: Schema,
  settings: Record<string, unknown>,
): z.output<Schema> | undefined {
  if (Object.keys(schema.shape).every(name => settings[name] === undefined)) {
    return undefined;
  }
  const { data, error } = schema.safeParse(settings);
  if (error) {
    throw new Error(`Invalid settings:\n${z.prettifyError(error)}`);
  }
  return data;
}
