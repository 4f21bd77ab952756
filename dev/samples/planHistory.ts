import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { billRoutes } from '@orilla/contract/bills';
import { planRoutes } from '@orilla/contract/plans';
import { topupRoutes } from '@orilla/contract/topups';
import type { SampleContext, SampleHistory } from './SampleEvent';

async function saveMonthlyPlan({
  holder: { request, pin },
}: SampleContext): Promise<void> {
  const beneficiaries = await request(beneficiaryRoutes.listBeneficiaries, {
    query: { currency: 'ARS' },
  });
  const savedBills = await request(billRoutes.listSavedBills);
  const topups = await request(topupRoutes.listRecentTopups);
  const mother = beneficiaries.items.find(
    ({ name }) => name === 'Marta Ejemplo',
  )!;
  const electricity = savedBills.items.find(
    ({ biller }) => biller.category === 'electricity',
  )!;

  await request(planRoutes.savePlan, {
    params: { currency: 'ARS' },
    body: {
      items: [
        { kind: 'transfer', beneficiaryId: mother.id, amount: '600000' },
        { kind: 'bill', savedBillId: electricity.id, amount: null },
        { kind: 'topup', ...topups.items[0]! },
      ],
      fundingCurrency: 'EUR',
      costCap: '500',
      schedule: { frequency: 'monthly', day: 5, timeZone: 'Europe/Madrid' },
      confirmation: { pin },
    },
  });
}

export const PLAN_HISTORY: SampleHistory = { lucia: [[1, saveMonthlyPlan]] };
