import { renderAsync } from '@testing-library/react-native';
import App from '../../App';
import { advanceTime } from './actions';
import { createAppFixture, type AppFixtureOptions } from './createAppFixture';
import { createFakeLiveSocket } from './createFakeLiveSocket';

/**
 * Launches the whole app, signed in by default. To restart it, unmount and
 * call `renderApp({ device, stage: null })`, which opens on the app lock.
 */
export async function renderApp(options?: AppFixtureOptions) {
  const fixture = await createAppFixture(options);
  const liveSocket = createFakeLiveSocket();
  await renderAsync(<App {...fixture} connectLive={liveSocket.connect} />);
  await advanceTime(0);
  return { ...fixture, liveSocket };
}
