import type { ComponentType } from 'react';
import AuditTable from '../audit/AuditTable';
import CardTable from '../cards/CardTable';
import HolderIdentityTab from '../identity/HolderIdentityTab';
import RestrictionTables from '../restrictions/RestrictionTables';
import TicketTable from '../tickets/TicketTable';
import TransactionTable from '../transactions/TransactionTable';

interface HolderTab {
  label: string;
  component: ComponentType<{ profileId: string }>;
}

export const HOLDER_TABS: [HolderTab, ...HolderTab[]] = [
  { label: 'Transactions', component: TransactionTable },
  { label: 'Cards', component: CardTable },
  { label: 'Tickets', component: TicketTable },
  { label: 'Identity', component: HolderIdentityTab },
  { label: 'Restrictions', component: RestrictionTables },
  { label: 'Staff actions', component: AuditTable },
];
