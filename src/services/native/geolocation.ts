import NativeGeolocation from '@react-native-community/geolocation';
import type { Geolocation } from '../DeviceServices';

const TIMEOUT_MS = 30_000;
// Android refreshes an approximate position only every ten minutes.
const MAXIMUM_AGE_MS = 10 * 60_000;

NativeGeolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

export const geolocation: Geolocation = {
  getCoordinates() {
    return new Promise((resolve, reject) => {
      NativeGeolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) =>
          resolve({ latitude, longitude }),
        ({ code, message }) =>
          reject(
            new Error(
              `getCurrentPosition failed with code ${code}: ${message}`,
            ),
          ),
        {
          enableHighAccuracy: false,
          timeout: TIMEOUT_MS,
          maximumAge: MAXIMUM_AGE_MS,
        },
      );
    });
  },
};
