import type { CheckoutRequest } from '@orilla/contract/partner/deposits';
import type { CheckoutResult } from './contract';

declare module '../../../server/src/database/tables' {
  interface Tables {
    'sandbox.localAccounts': { accountRef: string; holderName: string };
    'sandbox.checkouts': CheckoutRequest & { result: CheckoutResult | null };
  }
}
