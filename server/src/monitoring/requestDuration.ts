import { Histogram } from 'prom-client';

export const requestDuration = new Histogram({
  name: 'orilla_http_request_duration_seconds',
  help: 'Duration of API requests, by route pattern',
  labelNames: ['method', 'route', 'status'],
  registers: [],
});
