import { NativeModules } from 'react-native';

// Only the native half of each library is replaced, so its JavaScript still runs.
Object.assign(NativeModules, {
  BugsnagReactNative: {
    configure: jest.fn(),
    dispatchAsync: jest.fn(async () => true),
    getPayloadInfoAsync: jest.fn(),
    leaveBreadcrumb: jest.fn(),
    updateUser: jest.fn(),
  },
  BugsnagReactNativeEmitter: { addListener() {}, removeListeners() {} },
  FileAccess: {
    getConstants: () => ({ CacheDir: '/cache' }),
    exists: async () => false,
  },
  RNCConfigModule: {
    getConfig: () => ({ config: { API_URL: 'https://api.example' } }),
  },
  RNCDatePicker: {},
  RNCGeolocation: {
    setConfiguration() {},
    addListener() {},
    removeListeners() {},
  },
  RNCImageCropPicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNCWebViewModule: {},
  RNDeviceInfo: { addListener() {}, removeListeners() {} },
  RNKeychainManager: {
    getGenericPasswordForOptions: async () => false,
    getSupportedBiometryType: async () => null,
    resetGenericPasswordForOptions: async () => true,
  },
  RNPermissions: {},
  RNShare: { getConstants: () => ({}), open: jest.fn() },
  RNViewShot: {},
});

// Without this, Bugsnag assumes a remote debugger and starts a placeholder client.
globalThis.nativeCallSyncHook = jest.fn();

// Nitro modules are C++ objects that have no entry in NativeModules.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      createDeviceFactory: () => new Promise(() => {}),
    }),
  },
  getHostComponent: name => name,
}));
