import { idSchema } from '@orilla/contract/common';
import { currencySchema } from '@orilla/contract/currency';
import type { RouteTarget } from './createNavigateAction';

const LINK_PATTERN = /^orilla:\/\/(\w+)(?:\/([\w-]+))?\/?(?:[?#].*)?$/;

/** Any app or web page can open a link, so none leads to a screen that moves money. */
export function parseAppLink(url: string): RouteTarget | undefined {
  const [, screen, parameter] = LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  const id = idSchema.safeParse(parameter).data;
  const currency = currencySchema.safeParse(parameter?.toUpperCase()).data;

  if (screen === 'receipt' && id) {
    return { name: 'Receipt', params: { transactionId: id } };
  }
  if (screen === 'ticket' && id) {
    return { name: 'Ticket', params: { ticketId: id } };
  }
  if (screen === 'wallet' && currency) {
    return { name: 'WalletDetail', params: { currency } };
  }
  if (screen === 'cards') {
    return { name: 'Tabs', params: { screen: 'Cards' }, pop: true };
  }
  return screen === 'inbox' ? { name: 'Inbox' } : undefined;
}
