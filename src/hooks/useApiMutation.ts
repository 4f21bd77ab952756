import type { Route, RouteOutput } from '@orilla/contract/route';
import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/ApiContext';
import type { RequestOptions } from '../services/ApiClient';
import { invalidatePaths } from '../services/query/queryKeys';

interface ApiMutationOptions<R extends Route> extends Omit<
  UseMutationOptions<RouteOutput<R>, Error, RequestOptions<R>>,
  'mutationFn'
> {
  /** Path prefixes to refetch after a success, such as `/wallets`. */
  invalidates?: readonly string[];
}

export function useApiMutation<R extends Route>(
  route: R,
  { invalidates = [], ...options }: ApiMutationOptions<R> = {},
): UseMutationResult<RouteOutput<R>, Error, RequestOptions<R>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    async mutationFn(request) {
      const response = await api.request(route, request);
      invalidatePaths(queryClient, invalidates);
      return response;
    },
  });
}
