import { groupAccountRef } from '@orilla/contract/accounts/format';
import { formatRate } from '@orilla/contract/amountFormat';
import { formatPhone } from '@orilla/contract/phone';
import type { Receipt } from '@orilla/contract/transactions';
import { getCardPaymentDetails } from '../cards/getCardPaymentDetails';
import { formatDateTime, formatMoney, SEPARATORS } from '../format';

/** Values by label. A null value is not shown. */
type Details = Record<string, string | null>;

/** By title. A section returns undefined for a receipt that it does not apply to. */
export const RECEIPT_SECTIONS: Record<
  string,
  (receipt: Receipt) => Details | undefined
> = {
  Timeline: ({
    createdAt,
    submittedAt,
    expectedAt,
    completedAt,
    updatedAt,
  }) => ({
    Created: formatDateTime(createdAt),
    Submitted: submittedAt && formatDateTime(submittedAt),
    'Expected by': expectedAt && formatDateTime(expectedAt),
    Completed: completedAt && formatDateTime(completedAt),
    'Last change': formatDateTime(updatedAt),
  }),
  Exchange: ({ conversion }) =>
    conversion && {
      From: formatMoney(conversion.fromAmount, conversion.from),
      To: formatMoney(conversion.toAmount, conversion.to),
      Rate: formatRate(conversion, SEPARATORS),
      Fee: formatMoney(conversion.fee, conversion.from),
    },
  Bill: ({ bill }) =>
    bill && {
      Biller: bill.biller.name,
      'Customer reference': bill.customerRef,
      Invoice: bill.invoiceNumber,
    },
  'Top-up': ({ topup }) =>
    topup && { Phone: formatPhone(topup.phone), Carrier: topup.carrier },
  'Card and merchant': getCardPaymentDetails,
  Beneficiary: ({ beneficiary }) =>
    beneficiary && {
      Name: beneficiary.name,
      Account: groupAccountRef(beneficiary),
      Bank: beneficiary.bankName,
      Network: beneficiary.network,
    },
};
