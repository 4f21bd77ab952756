import type {
  BeneficiaryKind,
  PayeeCheck,
} from '@orilla/contract/beneficiaries';

interface Payee {
  kind: Exclude<BeneficiaryKind, 'crypto'>;
  accountRef: string;
  name: string;
  taxId: string | null;
}

export interface PayeeNameRail {
  /** Compares `payee.name` with the account holder's. Rejects if the rail does not answer. */
  checkPayeeName(payee: Payee): Promise<PayeeCheck>;
}
