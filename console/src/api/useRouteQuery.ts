import type { Route, RouteInput, RouteOutput } from '@orilla/contract/route';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLogoutIfAccessDenied } from 'react-admin';
import { sendRequest } from './sendRequest';

export function useRouteQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: { enabled?: boolean; refetchInterval?: number },
): UseQueryResult<RouteOutput<R>> {
  const logoutIfAccessDenied = useLogoutIfAccessDenied();
  return useQuery({
    ...options,
    queryKey: [route.path, input],
    queryFn: () =>
      sendRequest(route, input).catch(async error => {
        await logoutIfAccessDenied(error);
        throw error;
      }),
  });
}
