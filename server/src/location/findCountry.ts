import type { LocationReading } from '@orilla/contract/location';
import { iso1A2Codes } from '@rapideditor/country-coder';

/** ISO 3166 reserves these for Sark, Ceuta and Melilla, metropolitan France, the Canaries and two unions. */
const NON_COUNTRY_CODES = ['CQ', 'EA', 'FX', 'IC', 'EU', 'UN'];

/** Returns the smallest country or territory at the coordinates: GL for Greenland, not DK. */
export function findCountry({
  latitude,
  longitude,
}: LocationReading['location']): string | undefined {
  return iso1A2Codes([longitude, latitude]).find(
    code => !NON_COUNTRY_CODES.includes(code),
  );
}
