import { holderRoutes, type Holder } from '@orilla/contract/staff/holders';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from '../api/useRouteQuery';

export function useHolder(profileId: string): UseQueryResult<Holder> {
  return useRouteQuery(holderRoutes.getHolder, { params: { id: profileId } });
}
