import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.url(),
  PUBLIC_URL: z.url(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
