import type { ServerContext } from '../../server/src/context';
import {
  completeDeposit,
  recallDeposit,
} from '../../server/src/incoming/deposits';
import type { TestHolder } from './createTestHolder';
import { requestExchange } from './moneyRequests';

/** Leaves the PEN wallet at -40. */
export async function incurDebt(
  context: ServerContext,
  holder: TestHolder,
): Promise<void> {
  const { profileId } = holder;
  const deposit = {
    rail: 'PE',
    key: profileId,
    profileId,
    currency: 'PEN',
    amount: '40',
  } as const;
  await completeDeposit(context, deposit);
  await requestExchange(holder, { from: 'PEN', to: 'EUR', fromAmount: '40' });
  await recallDeposit(context, deposit);
}
