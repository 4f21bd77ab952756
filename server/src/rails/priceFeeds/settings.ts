import { STABLECOINS } from '@orilla/contract/currency';
import { z } from 'zod';
import { secureHttpUrlSchema } from '../secureHttpUrlSchema';

const MIN_FEED_COUNT = 2;

/** An RFC 6901 JSON Pointer, such as `/data/0/price`. */
const pointerSchema = z.string().startsWith('/');

const feedSchema = z.strictObject({
  currency: z.enum(STABLECOINS),
  url: secureHttpUrlSchema,
  unit: z.enum(['units_per_euro', 'euros_per_unit']),
  pricePointer: pointerSchema,
  timePointer: pointerSchema.optional(),
});
export type FeedSettings = z.infer<typeof feedSchema>;

function hasEnoughFeeds(feeds: FeedSettings[]): boolean {
  return feeds.every(
    ({ currency }) =>
      feeds.filter(feed => feed.currency === currency).length >= MIN_FEED_COUNT,
  );
}

/** A JSON array of feeds. */
export const priceFeedsSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('Expected JSON');
      return z.NEVER;
    }
  })
  .pipe(
    z
      .array(feedSchema)
      .refine(
        hasEnoughFeeds,
        `Expected at least ${MIN_FEED_COUNT} feeds for each currency`,
      ),
  );
