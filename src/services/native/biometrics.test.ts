import {
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
} from 'react-native-keychain';
import { biometrics } from './biometrics';
import androidGuard from './specs/NativeBiometricGuardAndroid';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain'),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('./specs/NativeBiometricGuardAndroid', () => ({
  hasEnrollmentChanged: jest.fn(async () => false),
  authenticateUser: jest.fn(async () => true),
}));

const PROMPT = { title: 'Confirm', cancelLabel: 'Use PIN' };

test('releases the secret after a successful prompt', async () => {
  getGenericPassword.mockResolvedValueOnce({ password: 'secret' });

  expect(await biometrics.readSecret(PROMPT)).toEqual({
    status: 'success',
    secret: 'secret',
  });
});

test.each([
  [ERROR_CODE.AUTH_CANCELED, 'cancelled'],
  [ERROR_CODE.AUTH_ERROR, 'cancelled'],
  [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED, 'cancelled'],
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT, 'cancelled'],
  [ERROR_CODE.AUTH_INVALIDATED, 'invalidated'],
  [ERROR_CODE.BIOMETRIC_NOT_ENROLLED, 'invalidated'],
  [ERROR_CODE.PASSCODE_NOT_SET, 'invalidated'],
])('maps %s to %s', async (code, expectedStatus) => {
  getGenericPassword.mockRejectedValueOnce({ code });

  expect(await biometrics.readSecret(PROMPT)).toEqual({
    status: expectedStatus,
  });
});

test('reports an item that iOS erased as invalidated', async () => {
  getGenericPassword.mockResolvedValueOnce(false);

  expect(await biometrics.readSecret(PROMPT)).toEqual({
    status: 'invalidated',
  });
});

test('erases the secret unread after a new enrolment on Android', async () => {
  androidGuard.hasEnrollmentChanged.mockResolvedValueOnce(true);

  expect(await biometrics.readSecret(PROMPT)).toEqual({
    status: 'invalidated',
  });
  expect(getGenericPassword).not.toHaveBeenCalled();
  expect(resetGenericPassword).toHaveBeenCalled();
});

test('on Android the keychain is not read unless a face or finger is accepted', async () => {
  androidGuard.authenticateUser.mockResolvedValueOnce(false);

  expect(await biometrics.readSecret(PROMPT)).toEqual({ status: 'cancelled' });
  expect(getGenericPassword).not.toHaveBeenCalled();
});
