import { Decimal } from '@orilla/contract/amount';
import axios from 'axios';
import { z } from 'zod';
import type { PriceFeed } from './PriceFeed';
import type { FeedSettings } from './settings';

const TIMEOUT_MS = 8000;
const MAX_RESPONSE_BYTES = 1024 * 1024;
const JSON_STRING_OR_NUMBER_PATTERN = /"(?:[^"\\]|\\.)*"|-?\d[\d.eE+-]*/g;
/** As seconds it is the year 5138, and as milliseconds 1973. */
const MIN_UNIX_MILLISECONDS = 1e11;

const priceSchema = z
  .string()
  .regex(/^\d{1,12}(\.\d{1,40})?(e[+-]?\d{1,2})?$/i)
  .transform(text => new Decimal(text))
  .refine(price => price.gt('0'));

const timeSchema = z.union([
  z.iso.datetime({ offset: true }).transform(text => new Date(text)),
  z
    .string()
    .regex(/^\d{1,13}(\.\d+)?$/)
    .transform(Number)
    .transform(
      time => new Date(time < MIN_UNIX_MILLISECONDS ? time * 1000 : time),
    ),
]);

/** Returns numbers as their text, because `JSON.parse` would round them to binary fractions. */
function parseJsonLosslessly(text: string): unknown {
  return JSON.parse(
    text.replace(JSON_STRING_OR_NUMBER_PATTERN, token =>
      token.startsWith('"') ? token : `"${token}"`,
    ),
  );
}

function readValue<Value>(
  document: unknown,
  pointer: string,
  schema: z.ZodType<Value>,
): Value {
  let value = document;
  for (const segment of pointer.split('/').slice(1)) {
    const key = segment.replaceAll('~1', '/').replaceAll('~0', '~');
    value = (value as Record<string, unknown> | null)?.[key];
  }
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new Error(`The response has no valid value at "${pointer}"`);
  }
  return result.data;
}

export function createJsonPriceFeed({
  currency,
  url,
  unit,
  pricePointer,
  timePointer,
}: FeedSettings): PriceFeed {
  return {
    name: new URL(url).host,
    currency,
    async fetchPrice() {
      const response = await axios.get<string>(url, {
        responseType: 'text',
        signal: AbortSignal.timeout(TIMEOUT_MS),
        maxRedirects: 0,
        maxContentLength: MAX_RESPONSE_BYTES,
        proxy: false,
      });
      const document = parseJsonLosslessly(response.data);
      const price = readValue(document, pricePointer, priceSchema);
      const unitsPerEuro =
        unit === 'units_per_euro' ? price : new Decimal('1').div(price);
      return {
        unitsPerEuro: unitsPerEuro.toFixed(),
        observedAt: timePointer
          ? readValue(document, timePointer, timeSchema)
          : undefined,
      };
    },
  };
}
