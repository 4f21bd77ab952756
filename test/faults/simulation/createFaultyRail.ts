import type { Currency } from '@orilla/contract/currency';
import type { TransactionStatus } from '@orilla/contract/transactions';
import type { SubmissionResult } from '../../../server/src/outgoing/OutgoingKind';

export interface Order {
  id: string;
  currency: Currency;
  amount: string;
  status: TransactionStatus;
  /** Set for a bill or a top-up. */
  service?: object;
}

export function toResult({ status, service }: Order): SubmissionResult {
  const reason = service ? 'rejected_by_biller' : 'rejected_by_rail';
  return { status, reason, externalRef: 'RAIL-1' };
}

/** The far end of every outgoing payment. It takes one order for each id. */
export function createFaultyRail() {
  function respondWithFaults<Result>(handleRequest: () => Result): Result {
    if (rail.fault === 'lost_request') {
      throw new Error('Timeout before the rail received the request');
    }
    const result = handleRequest();
    if (rail.fault === 'lost_response') {
      throw new Error('Timeout after the rail handled the request');
    }
    return result;
  }

  const rail = {
    fault: null as 'lost_request' | 'lost_response' | null,
    initialStatus: 'pending' as TransactionStatus,
    orders: new Map<string, Order>(),
    /** A snapshot of an order for each outcome that Orilla has not acknowledged. */
    undeliveredReports: [] as Order[],

    setStatus(order: Omit<Order, 'status'>, status: TransactionStatus) {
      rail.orders.set(order.id, { ...order, status });
      if (status !== 'pending') {
        rail.undeliveredReports.push({ ...order, status });
      }
    },

    submit: async (order: Omit<Order, 'status'>) =>
      respondWithFaults(() => {
        if (!rail.orders.has(order.id)) {
          rail.setStatus(order, rail.initialStatus);
        }
        return toResult(rail.orders.get(order.id));
      }),

    enquire: async (id: string) =>
      respondWithFaults(() =>
        rail.orders.has(id)
          ? toResult(rail.orders.get(id))
          : { status: 'unknown' as const },
      ),
  };
  return rail;
}
