import type { TreasuryCurrency } from '@orilla/contract/staff/treasury';
import type { PricedCurrency } from '../rates/tables';

export interface PriceChangeRow {
  id: string;
  currency: TreasuryCurrency;
  unitsPerEuro: string;
  previousUnitsPerEuro: string | null;
  staffId: string;
  approverId: string | null;
  createdAt: Date;
}

interface TradeRow {
  approvalId: string;
  currency: PricedCurrency;
  amount: string;
}

declare module '../database/tables' {
  interface Tables {
    treasuryPriceChanges: PriceChangeRow;
    treasuryTrades: TradeRow;
  }
}
