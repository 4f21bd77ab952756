import { Platform } from 'react-native';
import {
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('maps the status %s to %s', async (nativeStatus, expectedStatus) => {
  request.mockResolvedValueOnce(nativeStatus);

  expect(await permissions.requestPermission('camera')).toBe(expectedStatus);
});

test('accepts an approximate location on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValueOnce({
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: 'blocked',
  });

  expect(await permissions.requestPermission('location')).toBe('granted');
});
