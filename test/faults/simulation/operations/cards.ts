import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import type { PurchaseEventKind } from '@orilla/contract/partner/cards';
import { expireHoldsJob } from '../../../../server/src/cardPayments/expireHolds';
import { createPurchase } from '../../../server/createPurchase';
import { formatUnits } from '../../minorUnits';
import type { Simulation } from '../createSimulation';
import { drawAmount } from '../drawMoney';
import {
  convertUnits,
  findOutflowRefusal,
  type ModelHolder,
  type Prices,
} from '../model';

/** Amounts are in the card's billing currency. */
export interface Purchase {
  holder: ModelHolder;
  isCash: boolean;
  buildEvent: ReturnType<typeof createPurchase>;
  /** Approved and not given back. Negative if a partial reversal came first. */
  approved: bigint;
  cleared: bigint;
  isClosed: boolean;
  isReleased: boolean;
  pinnedPrices?: Prices;
}

const CASH_KINDS = ['cash_withdrawal', 'partial_reversal', 'reversal'];
const STORE_KINDS = [
  ...['authorization', 'increment', 'partial_reversal', 'reversal'],
  ...['expiry', 'clearing', 'clearing', 'refund'],
];
const REQUEST_KINDS = ['authorization', 'increment', 'cash_withdrawal'];

function getPair({ card }: ModelHolder, prices: Prices) {
  const from = CARD_PROGRAMS[card.program].currency;
  return { from, to: card.fundingCurrency, prices };
}

/** What the purchase takes from its wallet. */
function getEffect(purchase: Purchase) {
  const { holder, isCash, approved, cleared, isReleased, pinnedPrices } =
    purchase;
  const amount = cleared || (isReleased ? 0n : approved);
  const cost =
    amount > 0n
      ? convertUnits(amount, getPair(holder, pinnedPrices), 'up')
      : 0n;
  return cleared > 0n || isCash
    ? { debited: cost, held: 0n }
    : { debited: 0n, held: cost };
}

function updatePurchase(purchase: Purchase, changes: Partial<Purchase>) {
  const { wallets, card } = purchase.holder;
  const previous = getEffect(purchase);
  const current = getEffect(Object.assign(purchase, changes));
  wallets[card.fundingCurrency].balance -= current.debited - previous.debited;
  wallets[card.fundingCurrency].held += current.held - previous.held;
}

/** Returns the decision that the network should get. */
function applyRequest(purchase: Purchase, amount: bigint, prices: Prices) {
  const {
    holder,
    approved,
    isCash,
    isClosed,
    pinnedPrices = prices,
  } = purchase;
  const pair = getPair(holder, pinnedPrices);
  const cost = convertUnits(amount, pair, 'up');
  const reason = isClosed
    ? 'purchase_closed'
    : findOutflowRefusal(holder.wallets, pair.to, cost);
  if (reason) {
    return { approved: false, reason };
  }
  updatePurchase(purchase, {
    approved: approved + amount,
    isClosed: isCash,
    pinnedPrices,
  });
  return { approved: true };
}

/** An advice is a message that cannot be declined. */
function applyAdvice(
  purchase: Purchase,
  kind: PurchaseEventKind,
  amount: bigint,
  prices: Prices,
) {
  const { holder, approved, cleared, pinnedPrices = prices } = purchase;
  if (kind === 'refund') {
    const pair = getPair(holder, prices);
    holder.wallets[pair.to].balance += convertUnits(amount, pair, 'down');
  } else if (kind === 'clearing') {
    updatePurchase(purchase, {
      cleared: cleared + amount,
      isClosed: true,
      pinnedPrices,
    });
  } else if (kind === 'partial_reversal') {
    updatePurchase(purchase, { approved: approved - amount });
  } else {
    updatePurchase(purchase, { isClosed: true, isReleased: true });
  }
  return {};
}

async function sendMessage(
  simulation: Simulation,
  purchase: Purchase,
  kind: PurchaseEventKind,
) {
  const { random, prices, repeats, sendEvent } = simulation;
  const currency = getPair(purchase.holder, prices).from;
  const amount = random.drawBoolean(0.05)
    ? 1n
    : drawAmount(simulation, currency, 80);
  const { id, type, data } = purchase.buildEvent(
    kind,
    formatUnits(amount, currency),
  );
  const expectedResponse = REQUEST_KINDS.includes(kind)
    ? applyRequest(purchase, amount, prices)
    : applyAdvice(purchase, kind, amount, prices);
  const deliverEvent = async (webhookId: string) =>
    assert.deepEqual(await sendEvent(type, data, webhookId), expectedResponse);

  await deliverEvent(id);
  repeats.push(() => deliverEvent(random.drawItem([id, randomUUID()])));
  return `${kind} ${expectedResponse.reason ?? 'accepted'}`;
}

/** In one purchase of five, a later message overtakes the request. */
export async function startPurchase(simulation: Simulation) {
  const { random, holders, purchases } = simulation;
  const holder = random.drawItem(holders);
  const isCash = random.drawBoolean(0.2);
  const channel = isCash ? 'atm' : 'in_store';
  purchases.push({
    holder,
    isCash,
    buildEvent: createPurchase(holder.card, { channel }),
    approved: 0n,
    cleared: 0n,
    isClosed: false,
    isReleased: false,
  });
  const kinds = isCash ? CASH_KINDS : STORE_KINDS;
  const kind = random.drawBoolean(0.8) ? kinds[0] : random.drawItem(kinds);
  return sendMessage(simulation, purchases.at(-1), kind);
}

export async function continuePurchase(simulation: Simulation) {
  const { random, purchases } = simulation;
  const purchase = random.drawItem(purchases.slice(-10));
  if (!purchase) {
    return 'skipped';
  }
  const kind = random.drawItem(purchase.isCash ? CASH_KINDS : STORE_KINDS);
  return sendMessage(simulation, purchase, kind);
}

/** Every card hold expires in that time. */
export async function skipEightDays({ server, purchases }: Simulation) {
  server.clock.advance({ days: 8 });
  await server.runJob(expireHoldsJob, {});
  for (const purchase of purchases) {
    if (getEffect(purchase).held > 0n) {
      updatePurchase(purchase, { isClosed: true, isReleased: true });
    }
  }
}
