import { version } from '../../../package.json';
import type { DeviceServices } from '../../../src/services/DeviceServices';
import { biometrics } from './biometrics';
import Camera from './Camera';
import CheckoutView from './CheckoutView';
import DatePicker from './DatePicker';
import { downloads } from './downloads';
import { geolocation } from './geolocation';
import Gradient from './Gradient';
import { images } from './images';
import { permissions } from './permissions';
import QrScanner from './QrScanner';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export const browserDevice: DeviceServices = {
  secureStorage,
  biometrics,
  permissions,
  geolocation,
  images,
  downloads,
  sharing,
  deviceInfo: {
    getModel: () => 'Browser preview',
    getAppVersion: () => version,
  },
  crashReporter: { setProfileId: () => {}, reportError: console.error },
  Gradient,
  DatePicker,
  Camera,
  QrScanner,
  CheckoutView,
};
