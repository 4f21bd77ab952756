import {
  beneficiaryRoutes,
  type Beneficiary,
  type PayeeCheck,
} from '@orilla/contract/beneficiaries';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

const STALE_TIME_MS = 60_000;

/** Disabled for stablecoin addresses, which have no named holder. */
export function usePayeeCheck({
  id,
  kind,
}: Beneficiary): UseQueryResult<PayeeCheck> {
  return useApiQuery(
    beneficiaryRoutes.checkPayee,
    { params: { id } },
    { enabled: kind !== 'crypto', staleTime: STALE_TIME_MS },
  );
}
