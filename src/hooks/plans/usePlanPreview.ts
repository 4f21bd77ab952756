import {
  planRoutes,
  type Plan,
  type PlanPreview,
} from '@orilla/contract/plans';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { useFreshQueryResult } from '../useFreshQueryResult';

/** Not a path, so that live events do not make the server ask the billers again. */
export const PLAN_PREVIEW_KEY = 'planPreview';

export function usePlanPreview({
  currency,
  version,
  items,
}: Plan): UseQueryResult<PlanPreview> {
  const api = useApi();
  useFreshQueryResult();
  return useQuery({
    queryKey: [PLAN_PREVIEW_KEY, { currency, version, items }],
    queryFn: ({ signal }) =>
      api.request(planRoutes.previewRun, { params: { currency }, signal }),
    gcTime: 0,
  });
}
