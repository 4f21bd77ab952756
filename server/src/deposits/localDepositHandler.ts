import { depositReceivedEvent } from '@orilla/contract/partner/deposits';
import { receiveDeposit } from '../incoming/deposits';
import { definePartnerEventHandler } from '../rails/partner/PartnerEventHandler';
import { findProfileIdByLocalAccount } from './localAccounts';

const RAIL_NAMES = { ARS: 'AR', PEN: 'PE' };

export const localDepositHandler = definePartnerEventHandler({
  event: depositReceivedEvent,
  findProfileId: (database, { currency, accountRef }) =>
    findProfileIdByLocalAccount(database, currency, accountRef),
  async apply(ledger, profileId, { id, currency, amount, senderName }) {
    await receiveDeposit(ledger, {
      rail: RAIL_NAMES[currency],
      key: id,
      profileId,
      currency,
      amount,
      counterparty: senderName,
      externalRef: id,
    });
  },
});
