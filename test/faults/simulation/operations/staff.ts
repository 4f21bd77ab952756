import { randomUUID } from 'node:crypto';
import type { Currency } from '@orilla/contract/currency';
import { depositReceivedEvent } from '@orilla/contract/partner/deposits';
import { approvalRoutes } from '@orilla/contract/staff/approvals';
import { correctionRoutes } from '@orilla/contract/staff/corrections';
import { restrictionRoutes } from '@orilla/contract/staff/restrictions';
import { suspenseRoutes } from '@orilla/contract/staff/suspense';
import { postQueuedDepositsJob } from '../../../../server/src/incoming/postQueuedDeposits';
import { CBU } from '../../../accountFixtures';
import { formatUnits } from '../../minorUnits';
import type { Simulation } from '../createSimulation';
import { drawAmount, drawMoney } from '../drawMoney';
import { creditOrQueue } from './deposits';

const message = { en: 'Back soon', es: 'Volvemos pronto' };

async function startMaintenance(
  { requestAsAgent }: Simulation,
  profileId: string,
  currency: Currency,
) {
  const params = await requestAsAgent(restrictionRoutes.startMaintenance, {
    body: { profileId, currency, message },
  });
  return {
    status: 'maintenance',
    end: () => requestAsAgent(restrictionRoutes.endMaintenance, { params }),
  };
}

async function freezeWallet(
  { requestAsAgent }: Simulation,
  profileId: string,
  currency: Currency,
) {
  const input = {
    params: { id: profileId },
    body: { currencies: [currency], message },
  };
  await requestAsAgent(restrictionRoutes.freezeWallets, input);
  return {
    status: 'frozen',
    end: () => requestAsAgent(restrictionRoutes.unfreezeWallets, input),
  };
}

export async function restrictWallet(simulation: Simulation) {
  const { holder, currency } = drawMoney(simulation);
  const startRestriction = simulation.random.drawItem([
    startMaintenance,
    freezeWallet,
  ]);
  holder.wallets[currency].restriction ??= await startRestriction(
    simulation,
    holder.profileId,
    currency,
  );
}

export async function endRestrictions(simulation: Simulation) {
  const { server, holders, deposits } = simulation;
  for (const wallet of holders.flatMap(({ wallets }) =>
    Object.values(wallets),
  )) {
    await wallet.restriction?.end();
    wallet.restriction = undefined;
  }
  // The job is both scheduled and enqueued, so two workers can run it at once.
  await Promise.all([
    server.runJob(postQueuedDepositsJob, {}),
    server.runJob(postQueuedDepositsJob, {}),
  ]);
  deposits
    .filter(({ status }) => status === 'queued')
    .forEach(deposit => creditOrQueue(simulation, deposit));
}

async function requestAndApprove(simulation: Simulation, route, input) {
  const { approvalId } = await simulation.requestAsAgent(route, input);
  await simulation.requestAsApprover(approvalRoutes.decideApproval, {
    params: { id: approvalId },
    body: { decision: 'approved' },
  });
}

export async function correctWallet(simulation: Simulation) {
  const { holder, currency, amount } = drawMoney(simulation);
  const isIncrease = simulation.random.drawBoolean();
  await requestAndApprove(simulation, correctionRoutes.correctWallet, {
    body: {
      profileId: holder.profileId,
      direction: isIncrease ? 'increase' : 'decrease',
      currency,
      amount: formatUnits(amount, currency),
      offsetAccount: 'house',
      evidence: 'Case 1',
    },
  });
  holder.wallets[currency].balance += isIncrease ? amount : -amount;
}

export async function assignFromSuspense(simulation: Simulation) {
  const { random, holders, sendEvent, requestAsAgent } = simulation;
  const { profileId, wallets } = random.drawItem(holders);
  if (wallets.ARS.restriction) {
    return 'skipped';
  }
  const amount = drawAmount(simulation, 'ARS', 500);
  await sendEvent(depositReceivedEvent.type, {
    id: randomUUID(),
    accountRef: CBU,
    currency: 'ARS',
    amount: formatUnits(amount, 'ARS'),
    senderName: null,
  });
  const { items } = await requestAsAgent(suspenseRoutes.listItems, {
    query: { status: 'held' },
  });
  await requestAndApprove(simulation, suspenseRoutes.requestResolution, {
    params: { id: items[0].id },
    body: { action: 'assign', profileId },
  });
  wallets.ARS.balance += amount;
}
