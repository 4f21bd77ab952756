import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();
export const emptySchema = z.object({});

export const LOCALES = ['en', 'es'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const SINGLE_LINE_PATTERN = /^[^\p{Cc}\p{Cs}]*$/u;
const MULTILINE_PATTERN = /^(?:[^\p{Cc}\p{Cs}]|[\n\r\t])*$/u;

export function createLineSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength).regex(SINGLE_LINE_PATTERN);
}

export function createMultilineSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength).regex(MULTILINE_PATTERN);
}

export const MAX_NICKNAME_LENGTH = 40;
export const nicknameSchema = createLineSchema(MAX_NICKNAME_LENGTH);

export const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 200;

export const pageQuerySchema = z.object({
  cursor: createLineSchema(512).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
