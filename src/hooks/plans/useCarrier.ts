import { BILL_CURRENCIES } from '@orilla/contract/billers';
import type { Currency } from '@orilla/contract/currency';
import { topupRoutes, type Carrier } from '@orilla/contract/topups';
import { useApiQuery } from '../useApiQuery';

/** Finds the carrier that is paid in `currency`. Without a `name` it requests nothing. */
export function useCarrier(
  currency: Currency,
  name: string | undefined,
): Carrier | undefined {
  const { data } = useApiQuery(
    topupRoutes.listCarriers,
    {},
    { enabled: name !== undefined },
  );
  return data?.items.find(
    carrier =>
      carrier.name === name && BILL_CURRENCIES[carrier.country] === currency,
  );
}
