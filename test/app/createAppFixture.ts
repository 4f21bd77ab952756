import type { SessionStage } from '@orilla/contract/auth';
import { createSessionStore } from '../../src/stores/sessionStore';
import { createFakeApiClient, type FakeApiClient } from './createFakeApiClient';
import { createFakeDevice, type FakeDevice } from './createFakeDevice';
import { buildTokens } from './fixtures';

export const DEVICE_SECRET = 'device-secret';

export interface AppFixtureOptions {
  api?: FakeApiClient;
  device?: FakeDevice;
  /** The stage of a session to store first; null leaves the storage as it is. */
  stage?: SessionStage | null;
  isBiometricsEnabled?: boolean;
}

export async function createAppFixture({
  api = createFakeApiClient(),
  device = createFakeDevice(),
  stage = 'active',
  isBiometricsEnabled = false,
}: AppFixtureOptions = {}) {
  if (stage) {
    const previousLaunch = createSessionStore(device.secureStorage).getState();
    await previousLaunch.startSession(buildTokens(stage));
    await previousLaunch.updateSession({ isBiometricsEnabled });
  }
  if (isBiometricsEnabled) {
    device.biometrics.getBiometryKind.mockResolvedValue('face');
    await device.biometrics.storeSecret(DEVICE_SECRET);
  }
  const sessionStore = createSessionStore(device.secureStorage);
  return { api, device, sessionStore };
}
