import { z } from 'zod';
import { defineRoute } from './route';

const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

/** The server turns the coordinates into a country, and neither stores nor logs them. */
export const locationReadingSchema = z.object({
  location: coordinatesSchema,
  locationConsent: z.boolean(),
});
export type LocationReading = z.infer<typeof locationReadingSchema>;

export const locationRoutes = {
  checkLocation: defineRoute({
    method: 'POST',
    path: '/location-checks',
    summary:
      "Record the holder's location consent and return the country of the coordinates",
    access: 'holder',
    body: locationReadingSchema,
    response: z.object({ country: z.string() }),
  }),
};
