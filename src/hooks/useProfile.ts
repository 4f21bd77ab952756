import { profileRoutes, type Profile } from '@orilla/contract/profile';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';

export function useProfile(): UseQueryResult<Profile> {
  return useApiQuery(profileRoutes.getProfile, {});
}
