import type { Endpoint, RouteInput, RouteOutput } from '@orilla/contract/route';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createJsonClient } from '../../createJsonClient';

const POLL_INTERVAL_MS = 1000;

const client = createJsonClient(window.location.origin);

export function useSandboxQuery<Call extends Endpoint>(
  call: Call,
  input: RouteInput<Call>,
): UseQueryResult<RouteOutput<Call>> {
  return useQuery({
    queryKey: [call.path, input],
    queryFn: () => client.request(call, input),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useSandboxMutation<Call extends Endpoint>(
  call: Call,
): UseMutationResult<RouteOutput<Call>, Error, RouteInput<Call>> {
  return useMutation({ mutationFn: input => client.request(call, input) });
}
