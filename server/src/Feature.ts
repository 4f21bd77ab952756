import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import type { JobHandler } from './jobs/job';

export interface Feature {
  registerRoutes?(api: FastifyInstance, context: ServerContext): void;
  jobHandlers?: JobHandler[];
}
