import { ibanRoutes, type Iban } from '@orilla/contract/iban';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

export function useIban(): UseQueryResult<Iban | null> {
  return useApiQuery(ibanRoutes.getIban, {}, { select: ({ iban }) => iban });
}
