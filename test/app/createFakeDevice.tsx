import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type {
  BiometricResult,
  BiometryKind,
  CameraProps,
  DeviceServices,
  PermissionStatus,
} from '../../src/services/DeviceServices';

const PHOTO = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg' };
const CROPPED_PHOTO = { ...PHOTO, uri: 'file:///cropped.jpg' };
const MADRID = { latitude: 40.4168, longitude: -3.7038 };

/** Drive the view with, for example, `fireEvent(getByTestId(testID), 'scan', text)`. */
function createFakeView(testID: string) {
  return (props: object) => <View testID={testID} {...props} />;
}

function FakeCamera({ ref, ...props }: CameraProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => PHOTO }));
  return <View testID="camera" {...props} />;
}

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async (key: string) => {
      items.delete(key);
    }),
  };
}

function createFakeBiometrics() {
  let result: BiometricResult = { status: 'invalidated' };
  return {
    getBiometryKind: jest.fn(async (): Promise<BiometryKind | null> => null),
    storeSecret: jest.fn(async (secret: string) => {
      result = { status: 'success', secret };
    }),
    readSecret: jest.fn(async () => result),
    removeSecret: jest.fn(async () => {
      result = { status: 'invalidated' };
    }),
  };
}

/** Every method is a Jest mock. The device has no biometric sensor by default. */
export function createFakeDevice() {
  return {
    secureStorage: createFakeSecureStorage(),
    biometrics: createFakeBiometrics(),
    permissions: {
      requestPermission: jest.fn(
        async (): Promise<PermissionStatus> => 'granted',
      ),
      openSettings: jest.fn(async () => {}),
    },
    geolocation: { getCoordinates: jest.fn(async () => MADRID) },
    images: {
      pickImage: jest.fn(async () => PHOTO),
      cropImage: jest.fn(async () => CROPPED_PHOTO),
      toFormFile: jest.fn(async ({ uri, mimeType }) => ({
        uri,
        name: 'photo',
        type: mimeType,
      })),
      deleteImage: jest.fn(),
    },
    downloads: {
      downloadFile: jest.fn(async ({ fileName }) => ({
        status: 200,
        uri: `file:///${fileName}`,
      })),
      readText: jest.fn(async () => ''),
      deleteFiles: jest.fn(async () => {}),
    },
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      shareViewAsImage: jest.fn(async () => {}),
    },
    deviceInfo: {
      getModel: jest.fn(() => 'Test phone'),
      getAppVersion: jest.fn(() => '1.0.0'),
    },
    crashReporter: { setProfileId: jest.fn(), reportError: jest.fn() },
    Gradient: createFakeView('gradient'),
    DatePicker: createFakeView('date-picker'),
    Camera: FakeCamera,
    QrScanner: createFakeView('qr-scanner'),
    CheckoutView: createFakeView('checkout-view'),
  } satisfies DeviceServices;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
