import type { Currency } from '@orilla/contract/currency';
import { exchangeRoutes, type Quote } from '@orilla/contract/exchange';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { PRESET_AMOUNTS } from '../../utils/presetAmounts';

export type IndicativeRate = Pick<Quote, 'from' | 'to' | 'rate' | 'fee'>;

/** The rate to show until an amount is quoted. It cannot be confirmed. */
export function useIndicativeRate(
  from: Currency,
  to: Currency,
): IndicativeRate | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['indicativeRate', from, to],
    queryFn: ({ signal }) =>
      api.request(exchangeRoutes.createQuote, {
        body: { from, to, fromAmount: PRESET_AMOUNTS[from][0] },
        signal,
      }),
    gcTime: 0,
  }).data;
}
