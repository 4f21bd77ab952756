import { profileRoutes, type Profile } from '@orilla/contract/profile';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';

// Parts of one screen mount at different times, and each would refetch the profile.
const STALE_TIME_MS = 2000;

export function useProfile(): UseQueryResult<Profile> {
  return useApiQuery(
    profileRoutes.getProfile,
    {},
    { staleTime: STALE_TIME_MS },
  );
}
