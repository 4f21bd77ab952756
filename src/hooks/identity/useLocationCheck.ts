import {
  locationRoutes,
  type LocationReading,
} from '@orilla/contract/location';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '../../contexts/DeviceContext';
import { readLocation } from '../../services/readLocation';
import { useApiMutation } from '../useApiMutation';

export interface CheckedLocation {
  reading: LocationReading;
  country: string;
}

export type LocationCheck = UseMutationResult<CheckedLocation, Error, void>;

/** Reads the position once, and asks the server for its country. */
export function useLocationCheck(): LocationCheck {
  const device = useDevice();
  const countryLookup = useApiMutation(locationRoutes.checkLocation, {
    invalidates: ['/profile'],
  });

  return useMutation({
    async mutationFn() {
      const reading = await readLocation(device);
      const { country } = await countryLookup.mutateAsync({ body: reading });
      return { reading, country };
    },
  });
}
