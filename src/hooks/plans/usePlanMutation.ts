import { planRoutes } from '@orilla/contract/plans';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { getQueryKey } from '../../services/query/queryKeys';

/** Stays pending until the plans are refetched, so that no screen shows the previous state. */
export function usePlanMutation<Result, Input = void>(
  sendRequest: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSettled: () =>
      queryClient.invalidateQueries({
        queryKey: getQueryKey(planRoutes.listPlans, {}),
      }),
  });
}
