import type { Currency } from '@orilla/contract/currency';

export interface RailMovement {
  rail: string;
  key: string;
  currency: Currency;
  /** Negative for money that leaves the operator's account. */
  amount: string;
}

declare module '../../../server/src/database/tables' {
  interface Tables {
    'sandbox.railMovements': RailMovement;
  }
}
