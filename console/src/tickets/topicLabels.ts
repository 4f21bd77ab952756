import type { TicketTopic } from '@orilla/contract/tickets';

export const TOPIC_LABELS: Record<TicketTopic, string> = {
  payment: 'Transfer or withdrawal',
  deposit: 'Deposit',
  exchange: 'Exchange',
  wallet: 'Wallet',
  card: 'Card',
  bill: 'Bill or top-up',
  identity: 'Identity or IBAN',
  account: 'Account and security',
  other: 'Something else',
};
