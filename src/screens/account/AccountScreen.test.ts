import { authRoutes } from '@orilla/contract/auth';
import { profileRoutes } from '@orilla/contract/profile';
import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  advanceTime,
  emitNetInfoState,
  fillField,
  pressButton,
} from '../../../test/app/actions';
import type { AppFixtureOptions } from '../../../test/app/createAppFixture';
import { createFakeDevice } from '../../../test/app/createFakeDevice';
import { renderApp } from '../../../test/app/renderApp';

async function openAccount(options?: AppFixtureOptions) {
  const app = await renderApp(options);
  await fireEventAsync.press(screen.getByLabelText('Account'));
  return app;
}

async function setBiometricsSwitch(value: boolean) {
  await pressButton(/^Security/);
  await fireEventAsync(
    await screen.findByLabelText('Use Face ID'),
    'valueChange',
    value,
  );
  await advanceTime(0);
}

test('a language chosen offline applies at once and reaches the server later', async () => {
  const { api } = await openAccount();
  api.setReachable(false);
  await emitNetInfoState({ isConnected: false });

  await pressButton(/^Language/);
  await fireEventAsync.press(await screen.findByText('Español'));
  expect(
    screen.getByText('Ajustes', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  api.setReachable(true);
  await emitNetInfoState({ isConnected: true });
  await advanceTime(0);

  expect(api.getRequests(profileRoutes.updateProfile)).toEqual([
    { body: { locale: 'es' } },
  ]);
});

test('turning biometrics on requires the PIN', async () => {
  const device = createFakeDevice();
  device.biometrics.getBiometryKind.mockResolvedValue('face');
  const { api, sessionStore } = await openAccount({ device });

  await setBiometricsSwitch(true);
  await fillField('PIN', '482913');

  expect(api.getRequests(authRoutes.createDeviceSecret)).toEqual([
    { body: { pin: '482913' } },
  ]);
  expect(sessionStore.getState().session?.isBiometricsEnabled).toBe(true);
});

test('turning biometrics off revokes and erases the secret', async () => {
  const { api, device } = await openAccount({ isBiometricsEnabled: true });

  await setBiometricsSwitch(false);

  expect(api.getRequests(authRoutes.revokeDeviceSecret)).toHaveLength(1);
  expect(device.biometrics.removeSecret).toHaveBeenCalled();
});
