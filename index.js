import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createBackend } from './src/services/createBackend';
import { createNativeDevice } from './src/services/native/createNativeDevice';
import { readAppSettings } from './src/services/native/readAppSettings';
import { syncNativeAppearance } from './src/services/native/syncNativeAppearance';

const settings = readAppSettings();
const device = createNativeDevice(settings);
const backend = createBackend(settings.apiUrl, device);
syncNativeAppearance();

function Root() {
  return <App {...backend} device={device} />;
}

AppRegistry.registerComponent(appName, () => Root);
