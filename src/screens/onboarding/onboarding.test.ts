import { authRoutes } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import { profileRoutes } from '@orilla/contract/profile';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/app/actions';
import { createFakeDevice } from '../../../test/app/createFakeDevice';
import { submitDetails, submitPhone } from '../../../test/app/onboardingSteps';
import { renderApp } from '../../../test/app/renderApp';

const PIN = '482913';

async function openPinStep(device = createFakeDevice()) {
  const app = await renderApp({ device, stage: 'onboarding' });
  await submitDetails();
  await submitPhone('+34 612 34 56 78');
  await fillField('Verification code', '012345');
  return app;
}

test('refuses a minor beside the date field', async () => {
  await renderApp({ stage: 'onboarding' });

  await submitDetails(`${new Date().getFullYear() - 16}-01-01`);

  expect(screen.getByText(/must be 18 or older/)).toBeOnTheScreen();
});

test('normalises a mobile number typed in national form', async () => {
  const { api } = await renderApp({ stage: 'onboarding' });
  await submitDetails();

  await submitPhone('011 15-2345-6789');

  expect(api.getRequests(profileRoutes.requestPhoneCode)).toMatchObject([
    { body: { phone: '+5491123456789' } },
  ]);
});

test('selects the country of an autofilled international number', async () => {
  await renderApp({ stage: 'onboarding' });
  await submitDetails();

  await fillField('Mobile number', '+34 612 34 56 78');

  expect(screen.getByLabelText('Country code, +34')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('612345678')).toBeOnTheScreen();
});

test('refuses an incomplete mobile number beside the field', async () => {
  await renderApp({ stage: 'onboarding' });
  await submitDetails();

  await submitPhone('011 15');

  expect(screen.getByText(/isn’t a valid mobile number/)).toBeOnTheScreen();
});

test('sends the name and the birth date unchanged', async () => {
  const { api } = await openPinStep();

  await fillField('PIN', PIN);
  await fillField('PIN', PIN);

  expect(api.getRequests(profileRoutes.createProfile)).toMatchObject([
    {
      body: {
        fullName: 'Iñaki D’Ejemplo-Güemes',
        birthDate: '2000-01-01',
        pin: PIN,
      },
    },
  ]);
});

test('starts the PIN over when the two entries differ', async () => {
  const { api } = await openPinStep();

  await fillField('PIN', PIN);
  await fillField('PIN', '482914');

  expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
  expect(screen.getByText(/PINs didn’t match/)).toBeOnTheScreen();
  expect(api.getRequests(profileRoutes.createProfile)).toEqual([]);
});

test('signs in when an earlier attempt had already created the profile', async () => {
  const { api, sessionStore } = await openPinStep();
  api.failNext(profileRoutes.createProfile, new ApiError('profile_exists', ''));

  await fillField('PIN', PIN);
  await fillField('PIN', PIN);

  expect(api.getRequests(authRoutes.confirmSession)).toHaveLength(1);
  expect(sessionStore.getState().session?.stage).toBe('active');
});

test('stores a device secret when the holder accepts biometrics', async () => {
  const device = createFakeDevice();
  device.biometrics.getBiometryKind.mockResolvedValue('face');
  const { sessionStore } = await openPinStep(device);
  await fillField('PIN', PIN);
  await fillField('PIN', PIN);

  await pressButton('Use Face ID');

  expect(device.biometrics.storeSecret).toHaveBeenCalledWith(
    'new-secret',
    expect.anything(),
  );
  expect(sessionStore.getState().session).toMatchObject({
    stage: 'active',
    isBiometricsEnabled: true,
  });
});
