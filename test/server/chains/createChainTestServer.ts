import { randomUUID } from 'node:crypto';
import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import type { Network, Stablecoin } from '@orilla/contract/currency';
import { payoutRoutes } from '@orilla/contract/payouts';
import type { Transaction } from '@orilla/contract/transactions';
import { expect, onTestFinished } from 'vitest';
import { z } from 'zod';
import { deriveChainAddress } from '../../../dev/sandbox/accountNumbers';
import { ensureDepositAddress } from '../../../server/src/deposits/depositAddresses';
import { verifyLedger } from '../../../server/src/ledger/verifyLedger';
import type { ChainNode } from '../../../server/src/rails/chains/ChainNode';
import { createChainRails } from '../../../server/src/rails/chains/createChainRails';
import { chainSettingsShape } from '../../../server/src/rails/chains/settings';
import { syncChain } from '../../../server/src/rails/chains/syncChain';
import type { ChainAlertRow } from '../../../server/src/rails/chains/tables';
import type { PayoutRail } from '../../../server/src/rails/payout/PayoutRail';
import type { TestHolder } from '../createTestHolder';
import { createTestServer, type TestServer } from '../createTestServer';
import { fetchTransactions } from '../moneyRequests';

interface TestWithdrawal {
  id: string;
  holder: TestHolder;
  /** An address that nothing else pays. */
  payeeAddress: string;
  fetchTransaction(): Promise<Transaction | undefined>;
}

export interface ChainTestServer extends TestServer {
  hotWalletAddress: string;
  payoutRail: PayoutRail;
  /** Runs one pass of the worker. `overrideNode` replaces methods of its node. */
  syncChain(
    overrideNode?: (node: ChainNode) => Partial<ChainNode>,
  ): Promise<void>;
  createDepositor(): Promise<TestHolder & { address: string }>;
  /** A new holder with 1,000 tokens withdraws `amount`, which is then queued at the rail. */
  queueWithdrawal(
    amount: string,
    currency?: Stablecoin,
  ): Promise<TestWithdrawal>;
  /** Leaves the transfers as a backup from before they were signed has them. */
  deleteAttempts(): Promise<void>;
  listOpenAlerts(): Promise<ChainAlertRow[]>;
}

async function queueWithdrawal(
  server: TestServer,
  network: Network,
  amount: string,
  currency: Stablecoin,
): Promise<TestWithdrawal> {
  const holder = await server.createHolder({
    balances: { [currency]: '1000' },
    kycStatus: 'approved',
  });
  const payeeAddress = deriveChainAddress(network, randomUUID());
  const beneficiary = await holder.request(
    beneficiaryRoutes.createBeneficiary,
    {
      body: {
        name: 'Marta Ejemplo',
        kind: 'crypto',
        accountRef: payeeAddress,
        currency,
        network,
      },
    },
  );
  const { id } = await holder.request(payoutRoutes.createWithdrawal, {
    body: {
      currency,
      amount,
      beneficiaryId: beneficiary.id,
      confirmation: { pin: holder.pin },
    },
  });
  await server.runJobs();
  return {
    id,
    holder,
    payeeAddress,
    fetchTransaction: async () =>
      (await fetchTransactions(holder, { type: 'withdrawal' }))[0],
  };
}

/** A server with the real adapter of `network`. When the test ends, its ledger is verified and it closes. */
export async function createChainTestServer(
  network: Network,
  environment: Record<string, string>,
): Promise<ChainTestServer> {
  const server = await createTestServer({
    settings: z.object(chainSettingsShape).parse(environment),
  });
  const { context } = server;
  onTestFinished(async () => {
    const problems = await verifyLedger(context.database);
    await server.close();
    expect(problems).toEqual([]);
  });
  const rails = createChainRails(context);
  Object.assign(context.rails, rails);
  const chain = rails.chains[network]!;

  return {
    ...server,
    hotWalletAddress: chain.keys.hotWalletAddress,
    payoutRail: rails.payouts[network]!,
    async syncChain(overrideNode) {
      const node = await chain.loadNode();
      const loadNode = async () => ({ ...node, ...overrideNode?.(node) });
      const chains = { [network]: { ...chain, loadNode } };
      await syncChain(
        { ...context, rails: { ...context.rails, chains } },
        network,
      );
    },
    async createDepositor() {
      const holder = await server.createHolder();
      return {
        ...holder,
        address: await ensureDepositAddress(context, holder.profileId, network),
      };
    },
    queueWithdrawal: (amount, currency = 'USDT') =>
      queueWithdrawal(server, network, amount, currency),
    async deleteAttempts() {
      await context.database.deleteFrom('chainAttempts').execute();
      await context.database
        .updateTable('chainTransfers')
        .set({ status: 'queued', attemptCount: 0, nonce: null })
        .execute();
    },
    listOpenAlerts: () =>
      context.database
        .selectFrom('chainAlerts')
        .selectAll()
        .where('resolvedAt', 'is', null)
        .execute(),
  };
}
