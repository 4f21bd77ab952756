import type { LocationReading } from '@orilla/contract/location';
import type { DeviceServices, PermissionStatus } from './DeviceServices';

type LocationFailure = Exclude<PermissionStatus, 'granted'>;

export class LocationError extends Error {
  name = 'LocationError';
  readonly reason: LocationFailure;

  constructor(reason: LocationFailure) {
    super(`Location access is "${reason}"`);
    this.reason = reason;
  }
}

/** Call only from a control with which the holder consents. Rejects with `LocationError`. */
export async function readLocation({
  permissions,
  geolocation,
}: DeviceServices): Promise<LocationReading> {
  const permission = await permissions.requestPermission('location');
  if (permission !== 'granted') {
    throw new LocationError(permission);
  }
  const location = await geolocation.getCoordinates().catch(() => {
    throw new LocationError('unavailable');
  });
  return { location, locationConsent: true };
}
