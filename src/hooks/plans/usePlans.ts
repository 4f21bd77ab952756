import {
  planRoutes,
  type Plan,
  type PlanCurrency,
} from '@orilla/contract/plans';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

/** The plan that runs next, or else the oldest. Null if the holder has none. */
export function useFirstPlan(): UseQueryResult<Plan | null> {
  return useApiQuery(
    planRoutes.listPlans,
    {},
    { select: page => page.items[0] ?? null },
  );
}

export function usePlan(currency: PlanCurrency): UseQueryResult<Plan | null> {
  return useApiQuery(
    planRoutes.listPlans,
    {},
    {
      select: page =>
        page.items.find(plan => plan.currency === currency) ?? null,
      // Renaming or removing a payee changes the plan without a live event.
      refetchOnMount: 'always',
    },
  );
}
