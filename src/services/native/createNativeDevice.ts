import { Platform } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import type { DeviceServices } from '../DeviceServices';
import { biometrics } from './biometrics';
import Camera from './Camera';
import CheckoutView from './CheckoutView';
import DatePickerDialog from './DatePickerDialog';
import DatePickerSheet from './DatePickerSheet';
import { downloads } from './downloads';
import { geolocation } from './geolocation';
import Gradient from './Gradient';
import { images } from './images';
import { permissions } from './permissions';
import QrScanner from './QrScanner';
import type { AppSettings } from './readAppSettings';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { startCrashReporter } from './startCrashReporter';

export function createNativeDevice(settings: AppSettings): DeviceServices {
  return {
    secureStorage,
    biometrics,
    permissions,
    geolocation,
    images,
    downloads,
    sharing,
    deviceInfo: { getModel, getAppVersion: getVersion },
    crashReporter: startCrashReporter(settings.isCrashReportingEnabled),
    Gradient,
    DatePicker: Platform.OS === 'ios' ? DatePickerSheet : DatePickerDialog,
    Camera,
    QrScanner,
    CheckoutView,
  };
}
