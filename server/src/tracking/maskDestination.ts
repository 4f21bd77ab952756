import { isAlias, maskAccount } from '@orilla/contract/accounts/format';
import type { Receipt } from '@orilla/contract/transactions';

function maskValue(value: string): string {
  return `···· ${value.slice(-4)}`;
}

/** Returns enough for the recipient to recognise their account, and never the sender's nickname for them. */
export function maskDestination(receipt: Receipt): string | null {
  const { beneficiary, bill, topup, instantTransfer } = receipt;
  if (beneficiary) {
    return isAlias(beneficiary)
      ? `Alias ${maskValue(beneficiary.accountRef)}`
      : maskAccount(beneficiary);
  }
  if (bill) {
    return `${bill.biller.name} ${maskValue(bill.customerRef)}`;
  }
  if (topup) {
    return maskValue(topup.phone);
  }
  return instantTransfer ? receipt.counterparty : null;
}
