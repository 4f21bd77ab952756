import type { Beneficiary } from '@orilla/contract/beneficiaries';

export interface BeneficiariesTable extends Beneficiary {
  createdAt: Date;
  removedAt: Date | null;
}

export const BENEFICIARY_COLUMNS = [
  'id',
  'profileId',
  'name',
  'nickname',
  'kind',
  'accountRef',
  'country',
  'network',
  'currency',
  'taxId',
  'bankName',
] as const satisfies (keyof Beneficiary)[];

declare module '../database/tables' {
  interface Tables {
    beneficiaries: BeneficiariesTable;
  }
}
