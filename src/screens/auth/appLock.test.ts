import { authRoutes } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import { walletRoutes } from '@orilla/contract/wallets';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  emitAppState,
  fillField,
  pressButton,
} from '../../../test/app/actions';
import {
  DEVICE_SECRET,
  PIN,
  type AppFixtureOptions,
} from '../../../test/app/createAppFixture';
import { createDeferred } from '../../../test/app/createDeferred';
import { createFakeApiClient } from '../../../test/app/createFakeApiClient';
import type { FakeDevice } from '../../../test/app/createFakeDevice';
import { renderApp } from '../../../test/app/renderApp';
import {
  LOCK_TIMEOUT_MS,
  SYSTEM_DIALOG_LOCK_TIMEOUT_MS,
} from '../../hooks/auth/useAutoLock';
import { SERVER_GRACE_MS } from '../../hooks/auth/useUnlock';
import { trackSystemDialogs } from '../../services/systemDialogs';
import { showToast } from '../../utils/showToast';

const WRONG_PIN = '000000';
const INCLUDING_HIDDEN = { includeHiddenElements: true };

const isLocked = () => screen.queryByText('Unlock Orilla') !== null;

async function restartApp(device: FakeDevice, isReachable = true) {
  await screen.unmountAsync();
  const api = createFakeApiClient();
  api.setReachable(isReachable);
  return renderApp({ api, device, stage: null });
}

async function launchLocked(
  options: AppFixtureOptions & { isReachable?: boolean } = {},
) {
  const { device } = await renderApp(options);
  return restartApp(device, options.isReachable);
}

async function leaveApp(
  durationMs: number,
  status: 'background' | 'inactive' = 'background',
) {
  await emitAppState(status);
  jest.setSystemTime(Date.now() + durationMs);
  await emitAppState('active');
  await advanceTime(0);
}

test('a launch loads nothing of the holder before the PIN', async () => {
  const { api } = await launchLocked();

  expect(isLocked()).toBe(true);
  expect(api.getRequests(walletRoutes.listWallets)).toEqual([]);
});

test('biometrics unlock with the device secret', async () => {
  const { api } = await launchLocked({ isBiometricsEnabled: true });
  await advanceTime(0);

  expect(isLocked()).toBe(false);
  expect(api.getRequests(authRoutes.confirmSession)).toMatchObject([
    { body: { confirmation: { deviceSecret: DEVICE_SECRET } } },
  ]);
});

test("the server's refusal overrides the offline hash", async () => {
  const { api } = await launchLocked();
  api.failNext(authRoutes.confirmSession, new ApiError('pin_invalid', ''));

  await fillField('PIN', PIN);

  expect(isLocked()).toBe(true);
});

describe('offline', () => {
  test('the PIN unlocks, although the keychain does not hold it', async () => {
    const { device } = await launchLocked({ isReachable: false });

    await fillField('PIN', PIN);

    expect(isLocked()).toBe(false);
    expect(device.secureStorage.items.get('session')).not.toContain(`"${PIN}"`);
  });

  test('five wrong PINs across restarts erase the session', async () => {
    const { device } = await renderApp();

    for (let attempt = 0; attempt < 5; attempt++) {
      await restartApp(device, false);
      await fillField('PIN', WRONG_PIN);
    }

    expect(screen.getByText('Continue with email')).toBeOnTheScreen();
    expect(device.secureStorage.items.size).toBe(0);
  });

  test('the correct PIN does not bypass a PIN lock', async () => {
    const { api, device } = await launchLocked();
    api.failNext(authRoutes.confirmSession, new ApiError('pin_locked', ''));
    await fillField('PIN', WRONG_PIN);

    await restartApp(device, false);
    await fillField('PIN', PIN);

    expect(isLocked()).toBe(true);
  });
});

describe('while the server is slow', () => {
  async function enterPinWithoutReply(pin: string) {
    const { api, device } = await launchLocked();
    const reply = createDeferred<{ stage: 'active' }>();
    api.setResponse(authRoutes.confirmSession, () => reply.promise);
    await fillField('PIN', pin);
    await advanceTime(SERVER_GRACE_MS);
    return {
      device,
      acceptPin: () => act(async () => reply.resolve({ stage: 'active' })),
      refusePin: (code: 'pin_invalid' | 'pin_locked') =>
        act(async () =>
          reply.reject(
            new ApiError(code, '', {
              attemptsRemaining: 4,
              retryAfterSeconds: 900,
              lockedUntil: new Date().toISOString(),
            }),
          ),
        ),
    };
  }

  test('the correct PIN unlocks before the reply', async () => {
    await enterPinWithoutReply(PIN);

    expect(isLocked()).toBe(false);
  });

  test('a wrong PIN does not unlock', async () => {
    await enterPinWithoutReply(WRONG_PIN);

    expect(isLocked()).toBe(true);
  });

  test('a PIN that was changed on another device unlocks with the reply', async () => {
    const { acceptPin } = await enterPinWithoutReply('402817');

    await acceptPin();

    expect(isLocked()).toBe(false);
  });

  describe.each(['pin_invalid', 'pin_locked'] as const)('a late %s', code => {
    test('locks the app again and says why', async () => {
      const { refusePin } = await enterPinWithoutReply(PIN);

      await refusePin(code);

      expect(isLocked()).toBe(true);
      expect(screen.getByRole('alert')).toHaveTextContent(/PIN/);
    });

    test('keeps that PIN from unlocking offline', async () => {
      const { device, refusePin } = await enterPinWithoutReply(PIN);
      await refusePin(code);

      await restartApp(device, false);
      await fillField('PIN', PIN);

      expect(isLocked()).toBe(true);
    });
  });

  test('five wrong PINs erase the session, even if the app is closed before each reply', async () => {
    const { device } = await renderApp();

    for (let attempt = 0; attempt < 5; attempt++) {
      const { api } = await restartApp(device);
      api.setResponse(authRoutes.confirmSession, () => new Promise(() => {}));
      await fillField('PIN', WRONG_PIN);
      await advanceTime(SERVER_GRACE_MS);
    }

    expect(device.secureStorage.items.size).toBe(0);
  });
});

describe('time away', () => {
  test.each([
    ['background', LOCK_TIMEOUT_MS - 1000, false],
    ['background', LOCK_TIMEOUT_MS, true],
    ['inactive', LOCK_TIMEOUT_MS, false],
  ] as const)(
    '%s for %d ms locks: %s',
    async (status, durationMs, expected) => {
      await renderApp();

      await leaveApp(durationMs, status);

      expect(isLocked()).toBe(expected);
    },
  );

  test.each([
    [LOCK_TIMEOUT_MS, false],
    [SYSTEM_DIALOG_LOCK_TIMEOUT_MS, true],
  ])('in a share sheet for %d ms locks: %s', async (durationMs, expected) => {
    const { device } = await renderApp();
    const shareSheet = createDeferred<void>();
    device.sharing.shareText.mockReturnValue(shareSheet.promise);
    const sharing = trackSystemDialogs(device).sharing.shareText('text');

    await leaveApp(durationMs);
    shareSheet.resolve();
    await sharing;

    expect(isLocked()).toBe(expected);
  });
});

describe('behind the lock', () => {
  test('a form is hidden and keeps its text', async () => {
    await renderApp();
    await fireEventAsync.press(screen.getByLabelText('Account'));
    await pressButton(/^Personal details/);
    await pressButton(/^Change email/);
    await fillField('Email', 'half@typed');

    await leaveApp(LOCK_TIMEOUT_MS);
    expect(screen.queryByDisplayValue('half@typed')).toBeNull();
    await fillField('PIN', PIN);

    expect(screen.getByDisplayValue('half@typed')).toBeVisible();
  });

  test('an open sheet is withdrawn until the app is unlocked', async () => {
    await renderApp();
    await fireEventAsync.press(screen.getByLabelText('Account'));
    await pressButton(/^Language/);
    await screen.findByText('Español');

    await leaveApp(LOCK_TIMEOUT_MS);
    expect(screen.queryByText('Español', INCLUDING_HIDDEN)).toBeNull();
    await advanceTime(1000);
    await fillField('PIN', PIN);

    expect(await screen.findByText('Español')).toBeOnTheScreen();
  });

  test('a toast is neither shown nor announced', async () => {
    await renderApp();
    await leaveApp(LOCK_TIMEOUT_MS);

    await act(async () => showToast({ title: 'Money received' }));

    expect(screen.queryByText('Money received', INCLUDING_HIDDEN)).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      'Money received',
    );
  });
});
