import { randomUUID } from 'node:crypto';
import { depositReceivedEvent } from '@orilla/contract/partner/deposits';
import {
  completeDeposit,
  dropDeposit,
  recallDeposit,
  recordDeposit,
} from '../../../../server/src/incoming/deposits';
import { formatUnits } from '../../minorUnits';
import type { Simulation } from '../createSimulation';
import { drawAmount, drawMoney } from '../drawMoney';
import { predictExchange, type Money } from '../model';

export interface Deposit extends Money {
  /** Unset for a transfer from another holder, which no rail reports. */
  key?: string;
  status: 'unconfirmed' | 'queued' | 'credited' | 'recalled';
}

const RAILS = {
  EUR: 'SEPA',
  ARS: 'AR',
  PEN: 'PE',
  USDT: 'TRC20',
  USDC: 'ERC20',
};

function toIncomingDeposit({ holder, currency, amount, key }: Deposit) {
  return {
    rail: RAILS[currency],
    key,
    profileId: holder.profileId,
    currency,
    amount: formatUnits(amount, currency),
  };
}

function convertOnArrival({ prices }: Simulation, deposit: Deposit) {
  const { holder, currency, amount } = deposit;
  const { arrivalRule } = holder.wallets[currency];
  if (arrivalRule) {
    const { refusal, wallets } = predictExchange(
      { ...deposit, amount: (amount * BigInt(arrivalRule.percent)) / 100n },
      arrivalRule.targetCurrency,
      prices,
    );
    holder.wallets = refusal ? holder.wallets : wallets;
  }
}

export function creditOrQueue(simulation: Simulation, deposit: Deposit) {
  const wallet = deposit.holder.wallets[deposit.currency];
  deposit.status = wallet.restriction ? 'queued' : 'credited';
  if (!wallet.restriction) {
    wallet.balance += deposit.amount;
    convertOnArrival(simulation, deposit);
  }
}

export function createDeposit({ deposits }: Simulation, money: Money): Deposit {
  deposits.push({ ...money, key: randomUUID(), status: 'unconfirmed' });
  return deposits.at(-1);
}

export async function confirmDeposit(simulation: Simulation, deposit: Deposit) {
  const { server, sendEvent } = simulation;
  const incomingDeposit = toIncomingDeposit(deposit);
  const { key: id, currency, amount } = incomingDeposit;
  const accountRef = deposit.holder.accountRefs[currency];
  if (accountRef) {
    const data = { id, accountRef, currency, amount, senderName: null };
    await sendEvent(depositReceivedEvent.type, data);
  } else {
    // What the bank-file importer and the chain scanners call.
    await completeDeposit(server.context, incomingDeposit);
  }
  if (deposit.status === 'unconfirmed') {
    creditOrQueue(simulation, deposit);
  }
}

/** Reports a new or a recent deposit as seen, dropped, final or recalled, in any order. */
export async function reportDeposit(simulation: Simulation) {
  const { random, deposits, server } = simulation;
  const { holder, currency } = drawMoney(simulation);
  const amount = drawAmount(simulation, currency, 1500);
  const isNew = random.drawBoolean(0.7);
  const deposit = isNew
    ? createDeposit(simulation, { holder, currency, amount })
    : random.drawItem(deposits.filter(({ key }) => key).slice(-5));
  const previousStatus = deposit.status;

  if (random.drawBoolean(0.75)) {
    await confirmDeposit(simulation, deposit);
  } else {
    const applyReport = random.drawItem([
      recordDeposit,
      recallDeposit,
      ...(isNew ? [] : [dropDeposit]),
    ]);
    await applyReport(server.context, toIncomingDeposit(deposit));
    if (applyReport === recallDeposit) {
      const wallet = deposit.holder.wallets[deposit.currency];
      wallet.balance -= deposit.status === 'credited' ? deposit.amount : 0n;
      deposit.status = 'recalled';
    }
  }
  return `${previousStatus} to ${deposit.status}`;
}
