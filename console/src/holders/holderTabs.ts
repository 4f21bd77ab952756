import type { ComponentType } from 'react';
import AuditTable from '../audit/AuditTable';
import TransactionTable from '../transactions/TransactionTable';

interface HolderTab {
  label: string;
  component: ComponentType<{ profileId: string }>;
}

export const HOLDER_TABS: [HolderTab, ...HolderTab[]] = [
  { label: 'Transactions', component: TransactionTable },
  { label: 'Staff actions', component: AuditTable },
];
