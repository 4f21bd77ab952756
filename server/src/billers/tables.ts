import type { Biller } from '@orilla/contract/billers';
import type { Carrier } from '@orilla/contract/topups';
import type { Generated } from 'kysely';

export interface BillerRow extends Biller {
  partnerBillerId: string;
  /** The index in the latest catalogue, or null for a delisted biller. */
  rank: number | null;
}

declare module '../database/tables' {
  interface Tables {
    billers: BillerRow;
    carriers: Carrier;
    catalogueSyncs: { version: Generated<number>; syncedAt: Date };
  }
}
