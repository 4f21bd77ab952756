import {
  ibanSettledEvent,
  type IbanOutcome,
} from '@orilla/contract/partner/ibans';
import type { Ledger } from '../ledger/withLedger';
import { sendNotice } from '../notices/sendNotice';
import { definePartnerEventHandler } from '../rails/partner/PartnerEventHandler';

/** Does nothing unless the IBAN is still `requested`. */
export async function settleIban(
  ledger: Ledger,
  id: string,
  outcome: IbanOutcome,
): Promise<void> {
  const row = await ledger.database
    .updateTable('ibans')
    .set(
      outcome.status === 'issued'
        ? { status: 'active', iban: outcome.iban, bic: outcome.bic }
        : { status: 'closed' },
    )
    .where('id', '=', id)
    .where('status', '=', 'requested')
    .returning('profileId')
    .executeTakeFirst();
  if (!row) {
    return;
  }
  ledger.live.publish(row.profileId, {
    type: 'changed',
    paths: ['/iban', '/deposit-instructions'],
  });
  await sendNotice(ledger, row.profileId, { kind: `iban_${outcome.status}` });
}

export const ibanSettledHandler = definePartnerEventHandler({
  event: ibanSettledEvent,
  async findProfileId(database, { id }) {
    const row = await database
      .selectFrom('ibans')
      .select('profileId')
      .where('id', '=', id)
      .executeTakeFirst();
    return row?.profileId;
  },
  apply: (ledger, _profileId, { id, outcome }) =>
    settleIban(ledger, id, outcome),
});
