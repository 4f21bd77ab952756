import { depositReceivedEvent } from '@orilla/contract/partner/deposits';
import type { z } from 'zod';
import type { IncomingDeposit } from '../incoming/depositRecords';
import { receiveDeposit } from '../incoming/deposits';
import { definePartnerEventHandler } from '../rails/partner/PartnerEventHandler';
import { holdInSuspense } from '../suspense/holdInSuspense';
import { findProfileIdByLocalAccount } from './localAccounts';

const RAIL_NAMES = { ARS: 'AR', PEN: 'PE' };

function toDeposit({
  id,
  currency,
  amount,
  senderName,
}: z.output<typeof depositReceivedEvent.data>): Omit<
  IncomingDeposit,
  'profileId'
> {
  return {
    rail: RAIL_NAMES[currency],
    key: id,
    currency,
    amount,
    counterparty: senderName,
    externalRef: id,
  };
}

export const localDepositHandler = definePartnerEventHandler({
  event: depositReceivedEvent,
  findProfileId: (database, { currency, accountRef }) =>
    findProfileIdByLocalAccount(database, currency, accountRef),
  async apply(ledger, profileId, data) {
    await receiveDeposit(ledger, { ...toDeposit(data), profileId });
  },
  applyUnmatched: (ledger, data) =>
    holdInSuspense(ledger, {
      ...toDeposit(data),
      reason: 'unknown_recipient',
      description: `Paid to account ${data.accountRef}`,
    }),
});
