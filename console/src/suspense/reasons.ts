import type { SuspenseReason } from '@orilla/contract/staff/suspense';

export const REASONS: Record<
  SuspenseReason,
  { label: string; advice: string }
> = {
  unknown_recipient: {
    label: 'No matching holder',
    advice:
      'It names no holder’s account or reference. Assign it once a holder shows proof of the transfer, or return it.',
  },
  closed_account: {
    label: 'Closed account',
    advice:
      'It was sent to an account that has been closed. It normally goes back to the sender.',
  },
  possible_duplicate: {
    label: 'Possible duplicate',
    advice:
      'It looks like a payment that is already booked. Dismiss it if the bank’s statement shows the payment only once.',
  },
  missing_details: {
    label: 'Details missing',
    advice:
      'The bank reported a total without payments that add up to it. Ask the bank for the details: importing them replaces this item.',
  },
  unmatched_return: {
    label: 'Unmatched return',
    advice:
      'A payment came back without its id, or with another amount. Find who sent it and assign it to them.',
  },
  unmatched_recall: {
    label: 'Unmatched recall',
    advice:
      'The bank took a deposit back, and no single deposit fits. Charge the holder who received it.',
  },
  unmatched_debit: {
    label: 'Unknown debit',
    advice:
      'Money left the account and matches no payment. If it is a bank fee or Orilla’s own transfer, write it off.',
  },
};
