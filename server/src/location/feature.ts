import { locationRoutes } from '@orilla/contract/location';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { checkLocation } from './checkLocation';

export const locationFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(
      api,
      locationRoutes.checkLocation,
      async ({ session, body }) => ({
        country: await checkLocation(context, session.profileId, body),
      }),
    );
  },
};
