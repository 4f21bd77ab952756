import { toIsoIdentifier } from '../../server/src/rails/sepa/iso20022/identifiers';

export interface PaymentOrder {
  messageId: string;
  endToEndId: string;
}

/** Lists the orders for `payoutId` in the text of pain.001 files. */
export function findOrders(files: string[], payoutId: string): PaymentOrder[] {
  const endToEndId = toIsoIdentifier(payoutId);
  return files.flatMap(file => {
    const messageId = /<MsgId>(\w+)</.exec(file)![1]!;
    const matches =
      file.match(new RegExp(`<EndToEndId>${endToEndId}<`, 'g')) ?? [];
    return matches.map(() => ({ messageId, endToEndId }));
  });
}
