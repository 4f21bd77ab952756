import type { Currency } from '@orilla/contract/currency';
import type { ServerContext } from '../../context';

export interface RailBalance {
  currency: Currency;
  /** Negative if Orilla owes the rail. */
  amount: string;
  /** The day of the statement that `amount` starts from. Absent for a live balance. */
  statementDate?: string;
}

export interface BalanceRail {
  /** Returns what the rail itself says that it holds. An absent currency has none. Rejects if that is not known. */
  listBalances(context: ServerContext): Promise<RailBalance[]>;
}
