import { auditResource } from './audit/resource';
import type { ConsoleResource } from './ConsoleResource';
import { holdersResource } from './holders/resource';
import { transactionsResource } from './transactions/resource';

/** In menu order. */
export const RESOURCES: ConsoleResource[] = [
  holdersResource,
  transactionsResource,
  auditResource,
];
