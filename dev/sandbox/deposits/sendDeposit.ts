import { randomUUID } from 'node:crypto';
import { currencySchema, type Stablecoin } from '@orilla/contract/currency';
import type { LocalCurrency } from '@orilla/contract/partner/common';
import { depositReceivedEvent } from '@orilla/contract/partner/deposits';
import { z } from 'zod';
import type { ServerContext } from '../../../server/src/context';
import { ensureDepositAddress } from '../../../server/src/deposits/depositAddresses';
import { resolveDepositNetwork } from '../../../server/src/deposits/getDepositInstructions';
import { ensureLocalAccount } from '../../../server/src/deposits/localAccounts';
import type { IncomingDeposit } from '../../../server/src/incoming/depositRecords';
import { recordDeposit } from '../../../server/src/incoming/deposits';
import { enqueueJob, type Job } from '../../../server/src/jobs/job';
import { assertValidPrecision } from '../../../server/src/ledger/amounts';
import { getProfileId } from '../accounts/getProfileId';
import {
  DEFAULT_RAILS,
  deliverDeposit,
  recordMovement,
} from '../balances/railMovements';
import { generateExternalRef } from '../generateExternalRef';
import { deliverPartnerEvent } from '../partner/partnerEvents';
import type { DepositRequest } from './contract';

type Transfer = DepositRequest & { profileId: string };

export const finalizeDepositJob: Job<IncomingDeposit> = {
  name: 'sandbox_finalize_deposit',
  payloadSchema: z.object({
    rail: z.string(),
    key: z.string(),
    profileId: z.string(),
    currency: currencySchema,
    amount: z.string(),
    externalRef: z.string(),
  }),
};

async function sendSepaTransfer(
  context: ServerContext,
  { profileId, amount, senderName }: Transfer,
): Promise<void> {
  const bankReference = generateExternalRef('SEPA');
  await deliverDeposit(context, {
    rail: 'SEPA',
    key: bankReference,
    profileId,
    currency: 'EUR',
    amount,
    counterparty: senderName,
    externalRef: bankReference,
  });
}

async function sendLocalTransfer(
  context: ServerContext,
  { profileId, amount, senderName }: Transfer,
  currency: LocalCurrency,
): Promise<void> {
  const { accountRef } = await ensureLocalAccount(context, profileId, currency);
  const id = generateExternalRef(currency === 'ARS' ? 'AR' : 'PE');
  await deliverPartnerEvent(context, {
    id: randomUUID(),
    type: depositReceivedEvent.type,
    data: { id, accountRef, currency, amount, senderName },
  });
  await recordMovement(context.database, {
    rail: DEFAULT_RAILS[currency],
    key: id,
    currency,
    amount,
  });
}

async function sendTokenTransfer(
  context: ServerContext,
  { profileId, amount, network, finalitySeconds }: Transfer,
  currency: Stablecoin,
): Promise<void> {
  const rail = resolveDepositNetwork(currency, network);
  await ensureDepositAddress(context, profileId, rail);
  const key = generateExternalRef(rail);
  const deposit = { rail, key, profileId, currency, amount, externalRef: key };
  await recordDeposit(context, deposit);
  if (finalitySeconds === 0) {
    await deliverDeposit(context, deposit);
  } else {
    await enqueueJob(context.database, finalizeDepositJob, deposit, {
      delaySeconds: finalitySeconds,
    });
  }
}

export async function sendDeposit(
  context: ServerContext,
  request: DepositRequest,
): Promise<void> {
  const { email, currency, amount } = request;
  assertValidPrecision(amount, currency);
  const profileId = await getProfileId(context.database, email);
  const transfer = { ...request, profileId };
  switch (currency) {
    case 'EUR':
      return sendSepaTransfer(context, transfer);
    case 'ARS':
    case 'PEN':
      return sendLocalTransfer(context, transfer, currency);
    default:
      return sendTokenTransfer(context, transfer, currency);
  }
}
