import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { viewImage } from './imageStorage';

export const identityImagesFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(
      api,
      staffKycRoutes.getImage,
      async ({ params, session, reply }) => {
        const jpeg = await viewImage(context, session, params.id);
        reply.type('image/jpeg');
        return jpeg;
      },
    );
  },
};
