import { cardShippedEvent } from '@orilla/contract/partner/cards';
import { sendNotice } from '../notices/sendNotice';
import { definePartnerEventHandler } from '../rails/partner/PartnerEventHandler';
import { findCardProfileId, getCardRow, updateCardRow } from './cardRecords';

export const cardShippedHandler = definePartnerEventHandler({
  event: cardShippedEvent,
  findProfileId: findCardProfileId,
  async apply(ledger, profileId, { cardId }) {
    const card = await getCardRow(ledger.database, profileId, cardId);
    if (card.status === 'ordered') {
      await updateCardRow(ledger, card, {
        status: 'shipped',
        shippedAt: ledger.now,
      });
      await sendNotice(ledger, profileId, { kind: 'card_shipped', cardId });
    }
  },
});
