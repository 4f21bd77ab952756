import { walletRoutes } from '@orilla/contract/wallets';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { createBatchLoader } from '../database/createBatchLoader';
import { registerRoute } from '../http/registerRoute';
import { listWallets } from './listWallets';

export function registerWalletRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const loadWallets = createBatchLoader((profileIds: readonly string[]) =>
    listWallets(context, profileIds),
  );
  registerRoute(api, walletRoutes.listWallets, ({ session }) =>
    loadWallets(session.profileId),
  );
}
