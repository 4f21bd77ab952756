import { planRoutes, type Plan } from '@orilla/contract/plans';
import { advancePlanJob } from '../../../../server/src/plans/advancePlans';
import { formatUnits } from '../../minorUnits';
import type { Simulation } from '../createSimulation';
import { drawAmount } from '../drawMoney';
import {
  findOutflowRefusal,
  getCost,
  predictExchange,
  type Money,
} from '../model';
import { sendMoneyRequest } from '../sendMoneyRequest';
import { skipEightDays } from './cards';
import { drawFundingCurrency, fundPayment } from './exchanges';
import { holdPayment } from './payments';

const params = { currency: 'ARS' } as const;

/** `wallets` are the holder's after the funding, if the run is accepted. */
async function confirmRun(simulation: Simulation, total: Money, plan: Plan) {
  const { holder, currency, amount } = total;
  const { quoteId, refusal, wallets } = await fundPayment(
    simulation,
    total,
    plan.fundingCurrency,
  );
  const { outcome } = await sendMoneyRequest(simulation, {
    holder,
    route: planRoutes.createRun,
    params,
    body: {
      version: plan.version,
      totalAmount: formatUnits(amount, currency),
      quoteId,
    },
    expectedRefusal: refusal ?? findOutflowRefusal(wallets, currency, amount),
  });
  return { outcome, wallets };
}

/** As `confirmRun`, with two workers that both find the plan due. */
async function runOnSchedule(simulation: Simulation, total: Money, plan: Plan) {
  const { server, prices } = simulation;
  const { holder, currency, amount } = total;
  const payload = await server.context.database
    .selectFrom('plans')
    .select('id as planId')
    .executeTakeFirstOrThrow();
  await skipEightDays(simulation);
  await Promise.all([
    server.runJob(advancePlanJob, payload),
    server.runJob(advancePlanJob, payload),
  ]);

  const { refusal, wallets } =
    plan.fundingCurrency === currency
      ? { wallets: holder.wallets }
      : predictExchange(
          getCost(total, plan.fundingCurrency, prices),
          currency,
          prices,
        );
  const outcome =
    refusal ?? findOutflowRefusal(wallets, currency, amount) ?? 'accepted';
  return { outcome, wallets };
}

/** Saves a plan of a top-up and a transfer, runs it once and deletes it. */
export async function runPlan(simulation: Simulation) {
  const { random, holders } = simulation;
  const { currency } = params;
  const holder = random.drawItem(holders);
  const amounts = [
    BigInt(random.drawInteger(500_00, 50_000_00)),
    drawAmount(simulation, currency, 200),
  ];
  const plan = await holder.request(planRoutes.savePlan, {
    params,
    body: {
      items: [
        {
          kind: 'topup',
          phone: '+5491123456789',
          carrier: 'Claro',
          amount: formatUnits(amounts[0], currency),
        },
        {
          kind: 'transfer',
          beneficiaryId: holder.beneficiaryIds[currency],
          amount: formatUnits(amounts[1], currency),
        },
      ],
      fundingCurrency: drawFundingCurrency(simulation, currency),
      costCap: '1000000',
      schedule: { frequency: 'weekly', day: 1, timeZone: 'Europe/Madrid' },
      confirmation: holder.confirmation,
    },
  });

  const total = { holder, currency, amount: amounts[0] + amounts[1] };
  const startRun = random.drawItem([confirmRun, runOnSchedule]);
  const { outcome, wallets } = await startRun(simulation, total, plan);
  if (outcome === 'accepted') {
    holder.wallets = wallets;
    const [{ lastRun }] = (await holder.request(planRoutes.listPlans)).items;
    amounts.forEach((amount, index) =>
      holdPayment(simulation, lastRun.transactionIds[index], {
        ...total,
        amount,
      }),
    );
  }
  await holder.request(planRoutes.deletePlan, { params });
  return outcome;
}
