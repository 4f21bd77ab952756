import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../../App';
import { createBackend } from '../../src/services/createBackend';
import { installAirplaneMode } from './device/airplaneMode';
import { browserDevice } from './device/browserDevice';
import { listenForPhoneSettings } from './device/phoneSettingsStore';
import { startLinkedSession } from './startLinkedSession';
import './page.css';

const apiUrl = `${window.location.origin}/api`;
const backend = createBackend(apiUrl, browserDevice);

// Phones detach inactive tabs by default; a browser would keep drawing them.
enableScreens();
listenForPhoneSettings();
installAirplaneMode();
// A sign-in link differs from the current URL only in its fragment.
window.addEventListener('hashchange', () => window.location.reload());
await startLinkedSession(backend.sessionStore);

createRoot(document.getElementById('root')!).render(
  <App {...backend} device={browserDevice} />,
);
