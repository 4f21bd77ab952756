import type { Purchase } from './contract';

interface PurchaseRow extends Purchase {
  cardId: string;
  lastEvent: { id: string; type: string; data: unknown };
}

declare module '../../../server/src/database/tables' {
  interface Tables {
    'sandbox.cardPurchases': PurchaseRow;
  }
}
