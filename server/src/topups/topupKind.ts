import { BILL_CURRENCIES } from '@orilla/contract/billers';
import type { OutgoingKind } from '../outgoing/OutgoingKind';
import { requireBillRail } from '../servicePayments/billRail';

export const topupKind: OutgoingKind = {
  async submit(context, { id }) {
    const { country, amount, phone, carrier } = await context.database
      .selectFrom('topups')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return requireBillRail(context).submit({
      id,
      currency: BILL_CURRENCIES[country],
      amount,
      service: { type: 'topup', phone, carrier },
    });
  },
  enquire: (context, { id }) => requireBillRail(context).enquire(id),
};
