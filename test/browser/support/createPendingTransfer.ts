import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { payoutRoutes } from '@orilla/contract/payouts';
import {
  transactionRoutes,
  type Transaction,
} from '@orilla/contract/transactions';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { deriveCbu } from '../../../dev/sandbox/accountNumbers';
import { payoutCalls } from '../../../dev/sandbox/payouts/contract';
import type { Holder, SandboxDriver } from './createSandboxDriver';

/** Sends ARS 4,500 to "Mamá" through the API, and leaves it pending at the bank. */
export async function createPendingTransfer(
  sandbox: SandboxDriver,
  holder: Holder,
): Promise<Transaction> {
  await sandbox.request(payoutCalls.setNextScenario, {
    body: { email: holder.email, scenario: 'delay' },
  });
  const beneficiary = await holder.request(
    beneficiaryRoutes.createBeneficiary,
    {
      body: {
        name: 'Mamá',
        kind: 'ar_cbu',
        currency: 'ARS',
        accountRef: deriveCbu('Mamá'),
      },
    },
  );
  const transfer = await holder.request(payoutRoutes.createTransfer, {
    idempotencyKey: randomUUID(),
    body: {
      beneficiaryId: beneficiary.id,
      amount: '4500',
      confirmation: { pin: holder.pin },
    },
  });
  await expect
    .poll(() =>
      holder.request(transactionRoutes.getReceipt, {
        params: { id: transfer.id },
      }),
    )
    .toMatchObject({ submittedAt: expect.any(String) });
  return transfer;
}
