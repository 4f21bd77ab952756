import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Permissions } from '../DeviceServices';

const { ANDROID, IOS } = PERMISSIONS;

function requestCamera(): Promise<PermissionStatus> {
  return request(Platform.OS === 'ios' ? IOS.CAMERA : ANDROID.CAMERA);
}

async function requestLocation(): Promise<PermissionStatus> {
  if (Platform.OS === 'ios') {
    return request(IOS.LOCATION_WHEN_IN_USE);
  }
  // An approximate position identifies the country. The precise permission
  // only enables GPS on a phone that has no network location provider.
  const statuses = await requestMultiple([
    ANDROID.ACCESS_COARSE_LOCATION,
    ANDROID.ACCESS_FINE_LOCATION,
  ]);
  return statuses[ANDROID.ACCESS_COARSE_LOCATION];
}

export const permissions: Permissions = {
  async requestPermission(name) {
    const status = await (name === 'camera'
      ? requestCamera()
      : requestLocation());
    return status === 'limited' ? 'granted' : status;
  },

  openSettings: () => openSettings('application'),
};
