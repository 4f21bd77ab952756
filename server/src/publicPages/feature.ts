import fastifyStatic from '@fastify/static';
import type { Feature } from '../Feature';
import { resolveServerPath } from '../paths';
import { FONTS_PATH } from './styleSheet';

export const publicPagesFeature: Feature = {
  registerRoutes(api) {
    api.register(fastifyStatic, {
      root: resolveServerPath('../assets/fonts'),
      prefix: FONTS_PATH,
      maxAge: '30d',
    });
  },
};
