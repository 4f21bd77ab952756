import Config from 'react-native-config';
import { readAppSettings } from './readAppSettings';

test('refuses a missing API_URL', () => {
  delete Config.API_URL;

  expect(readAppSettings).toThrow('API_URL in app.env');
});

test('disables crash reporting if the key is empty', () => {
  Object.assign(Config, {
    API_URL: 'https://api.example',
    BUGSNAG_API_KEY: '',
  });

  expect(readAppSettings().isCrashReportingEnabled).toBe(false);
});

test('refuses an http API_URL in a release build', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  Config.API_URL = 'http://api.example';

  expect(readAppSettings).toThrow('must start with https://;');
});
