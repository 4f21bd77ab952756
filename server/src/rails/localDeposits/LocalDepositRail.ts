import type {
  CheckoutRequest,
  LocalAccount,
  LocalAccountRequest,
} from '@orilla/contract/partner/deposits';

/** Collects ARS and PEN. Both methods are safe to repeat with the same request. */
export interface LocalDepositRail {
  openAccount(request: LocalAccountRequest): Promise<LocalAccount>;
  createCheckout(request: CheckoutRequest): Promise<{ url: string }>;
}
