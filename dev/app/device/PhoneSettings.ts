import type {
  BiometryKind,
  Coordinates,
  PermissionStatus,
} from '../../../src/services/DeviceServices';

/** The state of the phone that the browser preview simulates. */
export interface PhoneSettings {
  /** Null simulates a phone that gets no position. */
  coordinates: Coordinates | null;
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  biometryKind: BiometryKind | null;
  /** A new value simulates enrolling another face or finger. */
  biometricEnrollmentId: string;
  isOffline: boolean;
}

/** Posted to the app's window by the sandbox page or by a test. */
export interface PhoneSettingsMessage {
  type: 'phone-settings';
  settings: Partial<PhoneSettings>;
}

const MADRID = { latitude: 40.4168, longitude: -3.7038 };

export const DEFAULT_PHONE_SETTINGS: PhoneSettings = {
  coordinates: MADRID,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  biometryKind: 'face',
  biometricEnrollmentId: 'initial',
  isOffline: false,
};
