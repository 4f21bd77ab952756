import type { SessionStage } from '@orilla/contract/auth';
import { createOfflinePin } from '../../src/services/offlinePin';
import { createSessionStore } from '../../src/stores/sessionStore';
import { createFakeApiClient, type FakeApiClient } from './createFakeApiClient';
import { createFakeDevice, type FakeDevice } from './createFakeDevice';
import { buildTokens } from './fixtures';

export const DEVICE_SECRET = 'device-secret';
export const PIN = '482913';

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
  const sessionStore = createSessionStore(device.secureStorage);
  if (stage) {
    const { startSession, updateSession } = sessionStore.getState();
    await startSession(buildTokens(stage));
    await updateSession({
      isBiometricsEnabled,
      offlinePin: createOfflinePin(PIN),
    });
  }
  if (isBiometricsEnabled) {
    device.biometrics.getBiometryKind.mockResolvedValue('face');
    await device.biometrics.storeSecret(DEVICE_SECRET);
  }
  return { api, device, sessionStore };
}
