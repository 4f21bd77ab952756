import { isEuCountry } from '@orilla/contract/countries';
import { ibanRoutes } from '@orilla/contract/iban';
import { isEuPhone } from '@orilla/contract/phone';
import type { Profile } from '@orilla/contract/profile';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { useDevice } from '../../contexts/DeviceContext';
import { getQueryKey } from '../../services/query/queryKeys';
import { readLocation } from '../../services/readLocation';
import { useLocationCheck } from '../identity/useLocationCheck';

export interface IbanActivation {
  conditions: Record<'identity' | 'phone' | 'location', boolean>;
  locationCountry: string | undefined;
  checkLocation(): void;
  isCheckingLocation: boolean;
  activateIban(): void;
  isActivating: boolean;
  error: Error | null;
}

export function useIbanActivation(profile: Profile): IbanActivation {
  const api = useApi();
  const device = useDevice();
  const queryClient = useQueryClient();
  const locationCheck = useLocationCheck();
  const locationCountry = locationCheck.data?.country;

  const request = useMutation({
    // The position is read again, because it must hold at the time of activation.
    mutationFn: async () =>
      api.request(ibanRoutes.requestIban, { body: await readLocation(device) }),
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: getQueryKey(ibanRoutes.getIban, {}),
      }),
  });

  return {
    conditions: {
      identity: profile.kycStatus === 'approved',
      phone: isEuPhone(profile.phone),
      location: locationCountry !== undefined && isEuCountry(locationCountry),
    },
    locationCountry,
    checkLocation() {
      request.reset();
      locationCheck.mutate();
    },
    isCheckingLocation: locationCheck.isPending,
    activateIban: () => request.mutate(),
    isActivating: request.isPending,
    error: locationCheck.error ?? request.error,
  };
}
