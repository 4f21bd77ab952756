import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createBackend } from '../../src/services/createBackend';
import { installAirplaneMode } from './device/airplaneMode';
import { browserDevice } from './device/browserDevice';
import { listenForPhoneSettings } from './device/phoneSettingsStore';
import { startLinkedSession } from './startLinkedSession';
import './page.css';

const apiUrl = `${window.location.origin}/api`;
const backend = createBackend(apiUrl, browserDevice);

listenForPhoneSettings();
installAirplaneMode();
// A sign-in link differs from the current URL only in its fragment.
window.addEventListener('hashchange', () => window.location.reload());
await startLinkedSession(backend.sessionStore);

createRoot(document.getElementById('root')!).render(
  <App {...backend} device={browserDevice} />,
);
