import type { ServerContext } from '../context';
import type { BillRail } from '../rails/bills/BillRail';
import { requireRail } from '../rails/requireRail';

export const BILL_RAIL_NAME = 'bills';

export function requireBillRail({
  rails,
}: Pick<ServerContext, 'rails'>): BillRail {
  return requireRail(rails.bills, 'bills and top-ups');
}
