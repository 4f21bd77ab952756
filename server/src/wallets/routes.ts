import { walletRoutes } from '@orilla/contract/wallets';
import type { FastifyInstance } from 'fastify';
import { createSessionLoader } from '../auth/createSessionLoader';
import type { ServerContext } from '../context';
import { registerPreloadedRoute } from '../http/registerPreloadedRoute';
import {
  ACCOUNT_COLUMN,
  parseAccountJson,
  type AccountJson,
} from '../ledger/account';
import { PRICES_JSON_SQL, type Prices } from '../rates/getPrices';
import { toWalletList } from './toWalletList';

interface WalletData {
  account: AccountJson;
  prices: Prices;
}

export function registerWalletRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const loadWallets = createSessionLoader<object, WalletData>(context, {
    statementName: 'select_wallets',
    columns: [ACCOUNT_COLUMN, `${PRICES_JSON_SQL} as prices`],
  });
  registerPreloadedRoute(api, walletRoutes.listWallets, {
    preload: token => loadWallets(token, {}),
    handle: (_input, { account, prices }: WalletData) =>
      toWalletList(parseAccountJson(account, context.clock.now()), prices),
  });
}
