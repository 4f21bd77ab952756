import { CURRENCIES } from '@orilla/contract/currency';
import { checkSettledLedger, checkWallets } from './checks';
import { createSimulation, type Simulation } from './createSimulation';
import { drawAmount } from './drawMoney';
import { getAvailable } from './model';
import {
  continuePurchase,
  skipEightDays,
  startPurchase,
} from './operations/cards';
import {
  confirmDeposit,
  createDeposit,
  reportDeposit,
} from './operations/deposits';
import { exchangeMoney, movePrices } from './operations/exchanges';
import {
  setArrivalRule,
  transferToHolder,
} from './operations/instantTransfers';
import {
  payBill,
  raceWithdrawals,
  sendMoney,
  topUpPhone,
  withdrawMoney,
} from './operations/payments';
import { runPlan } from './operations/plans';
import {
  applyStatus,
  reportOutcome,
  runPaymentJob,
  sendReport,
} from './operations/settlement';
import {
  assignFromSuspense,
  correctWallet,
  endRestrictions,
  restrictWallet,
} from './operations/staff';
import { countOutcome, type OutcomeCounts } from './outcomes';

interface Epoch {
  seed: number;
  operationCount: number;
  outcomeCounts?: OutcomeCounts;
  plantFault?(simulation: Simulation): unknown;
}

const OPERATIONS_PER_CHECK = 50;

async function repeatRequest({ random, repeats }: Simulation) {
  await random.drawItem(repeats)?.();
}

async function fundEmptyWallets(simulation: Simulation) {
  for (const holder of simulation.holders) {
    for (const currency of CURRENCIES) {
      const available = getAvailable(holder.wallets[currency]);
      if (available <= 0n) {
        const amount = drawAmount(simulation, currency, 1500) - available;
        const deposit = createDeposit(simulation, { holder, currency, amount });
        await confirmDeposit(simulation, deposit);
      }
    }
  }
}

/** Each operation appears as many times as its weight. One that can be refused resolves to its `Outcome`. */
const OPERATIONS = [
  [exchangeMoney, 50],
  [reportDeposit, 35],
  [runPaymentJob, 40],
  [reportOutcome, 25],
  [startPurchase, 25],
  [continuePurchase, 30],
  [repeatRequest, 25],
  [withdrawMoney, 10],
  [sendMoney, 10],
  [transferToHolder, 10],
  [setArrivalRule, 1],
  [runPlan, 2],
  [payBill, 6],
  [topUpPhone, 6],
  [raceWithdrawals, 2],
  [movePrices, 8],
  [restrictWallet, 5],
  [endRestrictions, 2],
  [correctWallet, 2],
  [assignFromSuspense, 2],
  [fundEmptyWallets, 3],
  [skipEightDays, 1],
].flatMap(([operation, weight]) => Array(weight).fill(operation));

/** Removes every obstacle, after which the real job queue alone must finish each payment. */
async function settleEverything(simulation: Simulation) {
  const { server, rail, payments } = simulation;
  await endRestrictions(simulation);
  await fundEmptyWallets(simulation);
  for (const report of rail.undeliveredReports) {
    await sendReport(simulation, report);
  }

  rail.fault = null;
  rail.initialStatus = 'completed';
  for (const order of rail.orders.values()) {
    if (order.status === 'pending') {
      rail.setStatus(order, 'completed');
    }
  }
  await server.runJobs({ includeDelayed: true });
  payments.forEach(payment => applyStatus(payment, 'completed'));
}

/** Runs random operations on a new database, and rejects if the server departs from the model. */
export async function runEpoch({
  seed,
  operationCount,
  outcomeCounts = new Map(),
  plantFault,
}: Epoch) {
  const simulation = await createSimulation(seed);
  let operationNumber = 0;
  try {
    await plantFault?.(simulation);
    await movePrices(simulation);
    await fundEmptyWallets(simulation);
    while (operationNumber < operationCount) {
      operationNumber++;
      const runOperation = simulation.random.drawItem(OPERATIONS);
      const outcome = (await runOperation(simulation)) ?? 'accepted';
      countOutcome(outcomeCounts, runOperation.name, outcome);
      if (operationNumber % OPERATIONS_PER_CHECK === 0) {
        await checkWallets(simulation);
      }
    }
    await settleEverything(simulation);
    await checkWallets(simulation);
    await checkSettledLedger(simulation);
  } catch (error) {
    error.message += `\nReplay: npm run test:faults -- simulation.test --seed ${seed} --operations ${operationNumber}`;
    throw error;
  } finally {
    await simulation.server.close();
  }
}
