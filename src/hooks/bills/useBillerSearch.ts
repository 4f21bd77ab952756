import {
  billerRoutes,
  type BillerFilter,
  type BillerMatch,
} from '@orilla/contract/billers';
import { keepPreviousData } from '@tanstack/react-query';
import type { PagedQueryState } from '../../types/QueryState';
import { useApiInfiniteQuery } from '../useApiInfiniteQuery';
import { useDebouncedValue } from '../useDebouncedValue';

const DEBOUNCE_MS = 150;

/** The previous results stay on screen until the next ones arrive. */
export function useBillerSearch(
  filter: BillerFilter,
): PagedQueryState<BillerMatch> {
  const q = useDebouncedValue(filter.q?.trim() || undefined, DEBOUNCE_MS);
  return useApiInfiniteQuery(
    billerRoutes.searchBillers,
    { query: { ...filter, q } },
    { placeholderData: keepPreviousData },
  );
}
