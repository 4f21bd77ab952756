import { healthRoutes } from '@orilla/contract/health';
import { definePathRequest, defineRequest } from '../defineRequest';

export const SERVER_REQUESTS = [
  defineRequest(healthRoutes.getHealth),
  definePathRequest('GET', '/openapi.json'),
  definePathRequest('GET', '/partner/openapi.json'),
  definePathRequest('GET', '/fonts/*', () => ({
    params: { '*': 'Inter-Regular.ttf' },
  })),
  definePathRequest('GET', '/console'),
  definePathRequest('GET', '/console/*', () => ({
    params: { '*': 'index.html' },
  })),
];
