import type { PricedCurrency } from '../../../server/src/rates/tables';

declare module '../../../server/src/database/tables' {
  interface Tables {
    'sandbox.pinnedRates': { currency: PricedCurrency };
  }
}
