import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { exchangeRoutes } from '@orilla/contract/exchange';
import { depositReceivedEvent } from '@orilla/contract/partner/deposits';
import { partnerEventRoute } from '@orilla/contract/partner/event';
import { payoutRoutes } from '@orilla/contract/payouts';
import { IDEMPOTENCY_HEADER, type Route } from '@orilla/contract/route';
import { vi } from 'vitest';
import { signPartnerEvent } from '../../../dev/sandbox/partner/signPartnerEvent';
import type { BuiltServer } from '../../server/builtServer';
import { createPurchase } from '../../server/createPurchase';
import { WEBHOOK_SECRET } from '../../server/railFixtures';
import type { PayingHolder } from '../createPayingHolder';
import type { Random } from '../createRandom';
import { formatUnits } from '../minorUnits';
import { RECOVERY_TIMEOUT } from './startProcessPair';

const CLIENTS_PER_HOLDER = 3;
const MAX_PAUSE_MS = 1000;
const EXPECTED_REFUSALS = ['insufficient_balance', 'quote_expired'];

/**
 * Several clients at a time move the money of each holder, whose balance stays near zero. As the
 * app and the partner do, they repeat a request until either API process answers it.
 */
export function startLoad(
  random: Random,
  apis: BuiltServer[],
  holders: PayingHolder[],
) {
  const acknowledged = {
    transactions: [] as string[],
    payoutAmounts: new Map<string, string>(),
  };
  let isRunning = true;

  function recordAcknowledgement(
    holder: PayingHolder,
    amount: string,
    currency = 'ARS',
  ) {
    acknowledged.transactions.push(`${holder.profileId} ${amount} ${currency}`);
  }

  /** Resolves to undefined for an expected refusal. */
  async function postUntilAnswered({ path }: Route, request: RequestInit) {
    const { status, body } = await vi.waitFor(async () => {
      const url = `http://${random.drawItem(apis).apiHost}${path}`;
      const response = await fetch(url, { ...request, method: 'POST' });
      assert.notEqual(response.status, 503);
      return { status: response.status, body: await response.json() };
    }, RECOVERY_TIMEOUT);
    if (EXPECTED_REFUSALS.includes(body.code ?? body.reason)) {
      return undefined;
    }
    assert(status === 200 && !body.reason, `${path}: ${JSON.stringify(body)}`);
    return body;
  }

  function sendRequest(holder: PayingHolder, route: Route, body: object) {
    return postUntilAnswered(route, {
      headers: {
        authorization: `Bearer ${holder.token}`,
        'content-type': 'application/json',
        [IDEMPOTENCY_HEADER]: randomUUID(),
      },
      body: JSON.stringify({ ...body, confirmation: holder.confirmation }),
    });
  }

  function sendEvent(event) {
    return postUntilAnswered(
      partnerEventRoute,
      signPartnerEvent(WEBHOOK_SECRET, event),
    );
  }

  async function depositMoney(holder: PayingHolder, amount: string) {
    const id = randomUUID();
    const accountRef = holder.accountRefs.ARS;
    const data = { id, accountRef, currency: 'ARS', amount, senderName: null };
    await sendEvent({ id, type: depositReceivedEvent.type, data });
    recordAcknowledgement(holder, amount);
  }

  async function exchangeMoney(holder: PayingHolder, amount: string) {
    const { createQuote, createExchange } = exchangeRoutes;
    const quote = await sendRequest(holder, createQuote, {
      from: 'ARS',
      to: 'EUR',
      fromAmount: amount,
    });
    if (await sendRequest(holder, createExchange, { quoteId: quote.id })) {
      recordAcknowledgement(holder, `-${amount}`);
      recordAcknowledgement(holder, quote.toAmount, 'EUR');
    }
  }

  async function withdrawMoney(holder: PayingHolder, amount: string) {
    const payout = await sendRequest(holder, payoutRoutes.createWithdrawal, {
      currency: 'ARS',
      amount,
      beneficiaryId: holder.beneficiaryIds.ARS,
    });
    if (payout) {
      recordAcknowledgement(holder, `-${amount}`);
      acknowledged.payoutAmounts.set(payout.id, amount);
    }
  }

  async function payByCard(holder: PayingHolder, amount: string) {
    const buildEvent = createPurchase(holder.card);
    if (await sendEvent(buildEvent('authorization', amount))) {
      await sendEvent(buildEvent('clearing', amount));
      recordAcknowledgement(holder, `-${amount}`);
    }
  }

  async function runClient(holder: PayingHolder) {
    while (isRunning) {
      const runOperation = random.drawBoolean(0.4)
        ? depositMoney
        : random.drawItem([exchangeMoney, withdrawMoney, payByCard]);
      const amount = BigInt(random.drawInteger(1000_00, 9000_00));
      await runOperation(holder, formatUnits(amount, 'ARS'));
      await sleep(random.drawInteger(0, MAX_PAUSE_MS));
    }
  }

  const clients = Promise.allSettled(
    holders.flatMap(holder =>
      Array.from({ length: CLIENTS_PER_HOLDER }, () => runClient(holder)),
    ),
  );

  return {
    acknowledged,
    /** Waits for the requests in progress, and resolves to the errors that ended a client. */
    async stop() {
      isRunning = false;
      return (await clients).flatMap(({ reason }) => reason ?? []);
    },
  };
}
