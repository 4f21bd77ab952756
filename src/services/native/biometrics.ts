import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type GetOptions,
} from 'react-native-keychain';
import type {
  BiometricPrompt,
  Biometrics,
  BiometryKind,
} from '../DeviceServices';
import { getNativeErrorCode } from './getNativeErrorCode';
import androidGuard from './specs/NativeBiometricGuardAndroid';

const SERVICE = 'biometricSecret';

const KIND_BY_BIOMETRY_TYPE: Record<BIOMETRY_TYPE, BiometryKind> = {
  [BIOMETRY_TYPE.TOUCH_ID]: 'fingerprint',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE_ID]: 'face',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.OPTIC_ID]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'face',
};

/** After these errors the secret can never be read; any other is worth a retry. */
const PERMANENT_ERROR_CODES = new Set<unknown>([
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
  ERROR_CODE.PASSCODE_NOT_SET,
  ERROR_CODE.STORAGE_ACCESS_ERROR,
  ERROR_CODE.INTERNAL_ERROR,
]);

function buildOptions({ title, cancelLabel }: BiometricPrompt): GetOptions {
  return {
    service: SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title, cancel: cancelLabel },
  };
}

async function removeSecret(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

export const biometrics: Biometrics = {
  async getBiometryKind() {
    const biometryType = await getSupportedBiometryType();
    return biometryType ? KIND_BY_BIOMETRY_TYPE[biometryType] : null;
  },

  async storeSecret(secret, prompt) {
    // A previous secret must not become readable under the new enrolment.
    await removeSecret();
    await androidGuard?.recordEnrollment();
    await setGenericPassword(SERVICE, secret, {
      ...buildOptions(prompt),
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    });
  },

  async readSecret(prompt) {
    try {
      // The library's Android keys survive a new enrolment despite BIOMETRY_CURRENT_SET.
      if (await androidGuard?.hasEnrollmentChanged()) {
        await removeSecret();
        return { status: 'invalidated' };
      }
      // They also open without a prompt for five seconds after any unlock, even by passcode.
      // This prompt always shows, and its success is such an unlock.
      if (
        androidGuard &&
        !(await androidGuard.authenticateUser(prompt.title, prompt.cancelLabel))
      ) {
        return { status: 'cancelled' };
      }
      const credentials = await getGenericPassword(buildOptions(prompt));
      return credentials
        ? { status: 'success', secret: credentials.password }
        : { status: 'invalidated' };
    } catch (error) {
      const isPermanent = PERMANENT_ERROR_CODES.has(getNativeErrorCode(error));
      return { status: isPermanent ? 'invalidated' : 'cancelled' };
    }
  },

  removeSecret,
};
