import { billRoutes, type BillEnquiry } from '@orilla/contract/bills';
import {
  useQuery,
  type FetchQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useApi } from '../../contexts/ApiContext';
import type { ApiClient } from '../../services/ApiClient';
import type { Bill } from '../../types/Bill';
import { useFreshQueryResult } from '../useFreshQueryResult';

/** Not a path, so that live events never replace an amount under review. */
const BILL_ENQUIRY_KEY = 'billEnquiry';

export function getEnquiryOptions(
  api: ApiClient,
  { biller, customerRef }: Bill,
): FetchQueryOptions<BillEnquiry> {
  const body = { billerId: biller.id, customerRef };
  return {
    queryKey: [BILL_ENQUIRY_KEY, body],
    queryFn: ({ signal }) =>
      api.request(billRoutes.enquireBill, { body, signal }),
    staleTime: minutesToMilliseconds(2),
  };
}

/** Asks the biller when a screen opens, unless it answered in the last two minutes. */
export function useBillEnquiry(bill: Bill): UseQueryResult<BillEnquiry> {
  useFreshQueryResult();
  return useQuery({
    ...getEnquiryOptions(useApi(), bill),
    refetchOnWindowFocus: false,
    refetchOnReconnect: query => query.state.data === undefined,
  });
}
