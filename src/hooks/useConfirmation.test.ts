import { ApiError } from '@orilla/contract/errors';
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  emitAppState,
  fillField,
  pressButton,
  pressDigits,
} from '../../test/app/actions';
import {
  DEVICE_SECRET,
  type AppFixtureOptions,
} from '../../test/app/createAppFixture';
import { createDeferred } from '../../test/app/createDeferred';
import { renderHookWithProviders } from '../../test/app/renderWithProviders';
import type { BiometricResult } from '../services/DeviceServices';
import { useConfirmation } from './useConfirmation';

const PIN = '482913';

async function renderConfirmation(options?: AppFixtureOptions) {
  const app = await renderHookWithProviders(useConfirmation, options);
  const action = jest.fn(async () => 'receipt');
  const onSettled = jest.fn();
  async function startConfirmation() {
    await act(async () => {
      app.result.current(action).then(onSettled, onSettled);
    });
  }
  return { ...app, action, onSettled, startConfirmation };
}

describe('with a PIN', () => {
  test("resolves to the action's result", async () => {
    const { action, onSettled, startConfirmation } = await renderConfirmation();
    await startConfirmation();

    await pressDigits(PIN);

    expect(action.mock.calls).toEqual([[{ pin: PIN }]]);
    expect(onSettled).toHaveBeenCalledWith('receipt');
  });

  test('stays open with the remaining attempts after a wrong PIN', async () => {
    const { action, onSettled, startConfirmation } = await renderConfirmation();
    action.mockRejectedValueOnce(
      new ApiError('pin_invalid', '', { attemptsRemaining: 2 }),
    );
    await startConfirmation();

    await fillField('PIN', '000000');
    expect(screen.getByText('Wrong PIN. 2 tries left.')).toBeOnTheScreen();
    await fillField('PIN', PIN);

    expect(onSettled).toHaveBeenCalledWith('receipt');
  });

  test('replaces the keypad with an explanation of a lockout', async () => {
    const { action, startConfirmation } = await renderConfirmation();
    action.mockRejectedValue(
      new ApiError('pin_locked', '', { retryAfterSeconds: 900 }),
    );
    await startConfirmation();

    await fillField('PIN', PIN);

    expect(screen.getByText(/Try again in 15 minutes/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '1' })).toBeNull();
  });

  test('rejects with an error that is not about the PIN', async () => {
    const { action, onSettled, startConfirmation } = await renderConfirmation();
    const error = new ApiError('quote_expired', 'Expired');
    action.mockRejectedValue(error);
    await startConfirmation();

    await fillField('PIN', PIN);

    expect(onSettled).toHaveBeenCalledWith(error);
  });

  test('resolves to null when the sheet is dismissed', async () => {
    const { onSettled, startConfirmation } = await renderConfirmation();
    await startConfirmation();

    await pressButton('Close');

    expect(onSettled).toHaveBeenCalledWith(null);
  });

  test('cannot be dismissed while the action is running', async () => {
    const { action, onSettled, startConfirmation } = await renderConfirmation();
    action.mockReturnValue(new Promise(() => {}));
    await startConfirmation();
    await fillField('PIN', PIN);

    await pressButton('Close');

    expect(onSettled).not.toHaveBeenCalled();
  });
});

describe('with biometrics', () => {
  const options = { isBiometricsEnabled: true };

  test('prompts and acts once despite a second tap and an inactive app', async () => {
    const { device, action, startConfirmation } =
      await renderConfirmation(options);
    const prompt = createDeferred<BiometricResult>();
    device.biometrics.readSecret.mockReturnValue(prompt.promise);

    await startConfirmation();
    await emitAppState('inactive');
    await emitAppState('active');
    await startConfirmation();
    prompt.resolve({ status: 'success', secret: DEVICE_SECRET });
    await advanceTime(0);

    expect(device.biometrics.readSecret).toHaveBeenCalledTimes(1);
    expect(action.mock.calls).toEqual([[{ deviceSecret: DEVICE_SECRET }]]);
  });

  test('asks for the PIN when the prompt is cancelled', async () => {
    const { device, action, startConfirmation } =
      await renderConfirmation(options);
    device.biometrics.readSecret.mockResolvedValue({ status: 'cancelled' });
    await startConfirmation();

    await fillField('PIN', PIN);

    expect(action.mock.calls).toEqual([[{ pin: PIN }]]);
  });

  test('turns biometrics off and asks for the PIN when the secret is revoked', async () => {
    const { sessionStore, action, startConfirmation } =
      await renderConfirmation(options);
    action.mockRejectedValueOnce(new ApiError('device_secret_invalid', ''));

    await startConfirmation();

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
    expect(sessionStore.getState().session?.isBiometricsEnabled).toBe(false);
  });
});
