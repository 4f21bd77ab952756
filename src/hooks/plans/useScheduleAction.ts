import {
  planRoutes,
  type Plan,
  type PlanCurrency,
} from '@orilla/contract/plans';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import { useConfirmation } from '../useConfirmation';
import { usePlanMutation } from './usePlanMutation';

type ScheduleAction =
  { type: 'pause' } | { type: 'resume' } | { type: 'skip'; nextRunAt: string };

export function useScheduleAction(
  currency: PlanCurrency,
): UseMutationResult<Plan | null, Error, ScheduleAction> {
  const { t } = useTranslation('plans');
  const api = useApi();
  const runConfirmed = useConfirmation();
  const params = { currency };

  return usePlanMutation((action: ScheduleAction) => {
    switch (action.type) {
      case 'pause':
        return api.request(planRoutes.pausePlan, { params });
      case 'skip':
        return api.request(planRoutes.skipRun, {
          params,
          body: { nextRunAt: action.nextRunAt },
        });
      case 'resume':
        return runConfirmed(
          confirmation =>
            api.request(planRoutes.resumePlan, {
              params,
              body: { confirmation },
            }),
          { title: t('actions.confirmResume') },
        );
    }
  });
}
