import type { PartnerBiller } from '@orilla/contract/partner/bills';
import type { Carrier } from '@orilla/contract/topups';
import type { BillRail } from '../rails/bills/BillRail';

const MAX_BILLER_COUNT = 100_000;

export interface Catalogue {
  /** Most used first. */
  billers: PartnerBiller[];
  carriers: Carrier[];
}

async function fetchBillers(rail: BillRail): Promise<PartnerBiller[]> {
  const billersById = new Map<string, PartnerBiller>();
  let cursor: string | undefined;
  while (true) {
    const { items, nextCursor, totalCount } = await rail.listBillers(cursor);
    const previousCount = billersById.size;
    for (const biller of items) {
      billersById.set(biller.id, biller);
    }
    const count = billersById.size;
    if (count > MAX_BILLER_COUNT) {
      throw new Error(`The catalogue exceeds ${MAX_BILLER_COUNT} billers`);
    }
    if (nextCursor === null && count === totalCount) {
      return [...billersById.values()];
    }
    // A page with no new biller means that the cursors form a cycle.
    if (nextCursor === null || count === previousCount) {
      throw new Error(
        `The catalogue ended at ${count} of ${totalCount} billers`,
      );
    }
    cursor = nextCursor;
  }
}

/** Rejects unless the whole catalogue arrived. */
export async function fetchCatalogue(rail: BillRail): Promise<Catalogue> {
  const billers = await fetchBillers(rail);
  const carriers = await rail.listCarriers();
  if (billers.length === 0 || carriers.length === 0) {
    throw new Error('The catalogue has no billers or no carriers');
  }
  return { billers, carriers };
}
