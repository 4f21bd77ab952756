import { securityRoutes } from '@orilla/contract/security';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { invalidatePaths } from '../../services/query/queryKeys';

/** Signs out the device with the given id or, without an id, every other device. */
export function useSignOutDevices(): UseMutationResult<
  unknown,
  Error,
  string | undefined
> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: id =>
      id
        ? api.request(securityRoutes.signOutDevice, { params: { id } })
        : api.request(securityRoutes.signOutOtherDevices, {}),
    onSuccess: () =>
      invalidatePaths(queryClient, [securityRoutes.listDevices.path]),
  });
}
