import type { Network } from '@orilla/contract/currency';
import type { LocalCurrency } from '@orilla/contract/partner/common';
import type { LocalAccount } from '@orilla/contract/partner/deposits';

export interface DepositReferencesTable {
  profileId: string;
  reference: string;
}

export interface LocalAccountsTable extends LocalAccount {
  profileId: string;
  currency: LocalCurrency;
}

export interface DepositAddressesTable {
  profileId: string | null;
  network: Network;
  derivationIndex: number;
  address: string;
}

export interface CheckoutsTable {
  id: string;
  profileId: string;
  idempotencyKey: string;
  currency: LocalCurrency;
  amount: string;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    depositReferences: DepositReferencesTable;
    localAccounts: LocalAccountsTable;
    depositAddresses: DepositAddressesTable;
    checkouts: CheckoutsTable;
  }
}
