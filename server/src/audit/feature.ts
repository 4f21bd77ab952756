import { auditRoutes } from '@orilla/contract/staff/audit';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { listAuditEntries } from './listAuditEntries';

export const auditFeature: Feature = {
  registerRoutes(api, { database }) {
    registerRoute(api, auditRoutes.listEntries, ({ query }) =>
      listAuditEntries(database, query),
    );
  },
};
