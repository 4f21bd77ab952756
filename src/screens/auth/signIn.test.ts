import { authRoutes } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  emitNetInfoState,
  fillField,
  pressButton,
} from '../../../test/app/actions';
import { renderApp } from '../../../test/app/renderApp';

async function requestSignInCode(email = 'ana@example.com') {
  const app = await renderApp({ stage: null });
  await pressButton('Continue with email');
  await fillField('Email', email);
  await pressButton('Send code');
  return app;
}

test('refuses a malformed address beside the field', async () => {
  const { api } = await requestSignInCode('ana@example');

  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(api.getRequests(authRoutes.requestCode)).toEqual([]);
});

test('verifies an autofilled code once, without its space', async () => {
  const { api } = await requestSignInCode(' Ana@Example.com ');
  api.setResponse(authRoutes.verifyCode, () => new Promise(() => {}));

  await fillField('Verification code', '012 345');
  await fillField('Verification code', '012 345');

  expect(api.getRequests(authRoutes.verifyCode)).toMatchObject([
    { body: { email: 'ana@example.com', code: '012345' } },
  ]);
});

test('accepts another code after a wrong one', async () => {
  const { api } = await requestSignInCode();
  api.failNext(
    authRoutes.verifyCode,
    new ApiError('code_invalid', '', { attemptsRemaining: 4 }),
  );
  await fillField('Verification code', '999999');
  expect(
    screen.getByText('That code isn’t right. 4 tries left.'),
  ).toBeOnTheScreen();

  await fillField('Verification code', '012345');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

test('offers a new code only after the resend interval', async () => {
  const { api } = await requestSignInCode();
  await advanceTime(29_000);
  expect(screen.queryByText('Send a new code')).toBeNull();

  await advanceTime(1_000);
  await pressButton('Send a new code');

  expect(api.getRequests(authRoutes.requestCode)).toHaveLength(2);
});

test('reopens the code sheet without sending another code', async () => {
  const { api } = await requestSignInCode();
  await pressButton('Close');

  await pressButton('Send code');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(api.getRequests(authRoutes.requestCode)).toHaveLength(1);
});

test('shows a retry banner until the API answers', async () => {
  const { api } = await renderApp({ stage: null });
  await pressButton('Continue with email');
  api.setReachable(false);
  await emitNetInfoState({ isConnected: false });
  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();

  api.setReachable(true);
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
});

test('asks for an SMS code when the server requires one before the PIN', async () => {
  const { api, sessionStore } = await renderApp({ stage: 'pin_required' });
  api.setResponse(authRoutes.requestSmsCode, { resendAfterSeconds: 30 });
  api.setResponse(authRoutes.verifySmsCode, {});
  api.failNext(
    authRoutes.confirmSession,
    new ApiError('sms_code_required', ''),
  );

  await fillField('PIN', '482913');
  await fillField('Verification code', '012345');
  await fillField('PIN', '482913');

  expect(api.getRequests(authRoutes.verifySmsCode)).toEqual([
    { body: { code: '012345' } },
  ]);
  expect(sessionStore.getState().session?.stage).toBe('active');
});
