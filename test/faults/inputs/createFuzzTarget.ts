import { randomUUID } from 'node:crypto';
import { correctionRoutes } from '@orilla/contract/staff/corrections';
import { afterAll } from 'vitest';
import { createSession } from '../../../server/src/auth/createSession';
import { issueDeviceSecret } from '../../../server/src/auth/deviceSecrets';
import { hashPin } from '../../../server/src/auth/pinHash';
import { replacePin } from '../../../server/src/auth/replacePin';
import type { ServerContext } from '../../../server/src/context';
import { FEATURES } from '../../../server/src/features';
import { buildApi } from '../../../server/src/http/buildApi';
import { withLedger } from '../../../server/src/ledger/withLedger';
import { setPrices } from '../../../server/src/rates/setPrices';
import { holdInSuspense } from '../../../server/src/suspense/holdInSuspense';
import { IBAN } from '../../accountFixtures';
import { createHolderWithHistory } from '../../server/createHolderWithHistory';
import { TEST_PRICES } from '../../server/createMoneyTestServer';
import {
  createPrivacyTestServer,
  type PrivacyTestServer,
} from '../../server/createPrivacyTestServer';
import { fundWallets } from '../../server/fundWallets';
import { requestQuote, requestWithdrawal } from '../../server/moneyRequests';
import { createRowReader } from './storedRows';

export type FuzzTarget = Awaited<ReturnType<typeof createFuzzTarget>>;

/** Also returns the routes that have no schema in the contract, such as public pages. */
async function buildObservedApi(context: ServerContext) {
  const routes = [];
  const api = await buildApi(
    context,
    FEATURES.map(feature => ({
      registerRoutes(scope) {
        scope.addHook('onRoute', ({ method, url }) => {
          routes.push({ method: [method].flat().at(-1), path: url });
        });
        feature.registerRoutes?.(scope, context);
      },
    })),
  );
  afterAll(() => api.close());
  const pageRoutes = routes.filter(
    ({ method, path }) =>
      method !== 'HEAD' &&
      !api.contractRoutes.some(route => route.path === path),
  );
  return { api, pageRoutes };
}

async function createFundedHolder(server: PrivacyTestServer, name: string) {
  const holder = await createHolderWithHistory(server, name);
  await fundWallets(server.context, holder.profileId, {
    EUR: '1000000',
    ARS: '1000000',
    USDT: '1000000',
  });
  await requestWithdrawal(holder, '10', 'EUR');
  await requestWithdrawal(holder, '10', 'ARS');
  await requestQuote(holder, { from: 'EUR', to: 'ARS', fromAmount: '10' });
  return holder;
}

async function createStaffWork(server: PrivacyTestServer) {
  const agent = await server.createStaff();
  const money = { rail: 'SEPA', currency: 'EUR', amount: '10' } as const;
  await agent.request(correctionRoutes.correctRail, {
    body: { ...money, direction: 'increase', evidence: 'Case 1' },
  });
  await withLedger(server.context, [], ledger =>
    holdInSuspense(ledger, {
      ...money,
      key: randomUUID(),
      reason: 'unknown_recipient',
      senderAccount: IBAN,
    }),
  );
}

/** A server on which `caller` and `otherHolder` have each used every feature. */
export async function createFuzzTarget() {
  const server = await createPrivacyTestServer();
  const { context } = server;
  const { database, rails, settings } = context;
  settings.CODES_PER_RECIPIENT_PER_HOUR = 1e9;
  settings.CODES_PER_CALLER_PER_HOUR = 1e9;
  settings.REQUESTS_PER_CALLER_PER_MINUTE = 1e9;
  rails.ibans.requestIban = async () => ({ status: 'pending' });
  rails.localDeposits.createCheckout = async () => ({
    url: 'https://checkout.example',
  });
  await setPrices(context, TEST_PRICES);
  const caller = await createFundedHolder(server, 'Ana Ejemplo');
  const otherHolder = await createFundedHolder(server, 'Zoraida Reservada');
  await createStaffWork(server);
  const pinHash = await hashPin(settings, caller.pin);

  return {
    server,
    caller,
    otherHolder,
    ...(await buildObservedApi(context)),
    ...(await createRowReader(context.pool)),

    /** Undoes a sign-out, a PIN change or a PIN lock that generated input has caused. */
    async signInCaller() {
      await replacePin(database, caller.profileId, pinHash);
      const { sessionId, ...tokens } = await createSession(context, {
        email: caller.email,
        isPinProved: true,
      });
      const deviceSecret = await issueDeviceSecret(database, sessionId);
      return { ...tokens, deviceSecret, pin: caller.pin };
    },
  };
}
