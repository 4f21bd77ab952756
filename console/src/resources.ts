import { approvalsResource } from './approvals/resource';
import { auditResource } from './audit/resource';
import { bankFilesResource } from './bankFiles/resource';
import type { ConsoleResource } from './ConsoleResource';
import { holdersResource } from './holders/resource';
import { identityResource } from './identity/resource';
import { reconciliationResource } from './reconciliation/resource';
import { recoveriesResource } from './recoveries/resource';
import { maintenanceResource } from './restrictions/resource';
import { staffResource } from './staff/resource';
import { stuckPaymentsResource } from './stuckPayments/resource';
import { suspenseResource } from './suspense/resource';
import { ticketsResource } from './tickets/resource';
import { transactionsResource } from './transactions/resource';
import { treasuryResource } from './treasury/resource';

/** In menu order. */
export const RESOURCES: ConsoleResource[] = [
  identityResource,
  ticketsResource,
  recoveriesResource,
  holdersResource,
  transactionsResource,
  approvalsResource,
  stuckPaymentsResource,
  suspenseResource,
  bankFilesResource,
  reconciliationResource,
  treasuryResource,
  maintenanceResource,
  auditResource,
  staffResource,
];

export function isForAdmins(resourceName: string): boolean {
  return RESOURCES.some(
    ({ name, listRoute }) =>
      name === resourceName && listRoute?.access === 'admin',
  );
}
