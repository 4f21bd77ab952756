import { ApiError } from '@orilla/contract/errors';
import { kycRoutes } from '@orilla/contract/kyc';
import { locationRoutes } from '@orilla/contract/location';
import { profileRoutes } from '@orilla/contract/profile';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { advanceTime, pressButton } from '../../../test/app/actions';
import { createFakeApiClient } from '../../../test/app/createFakeApiClient';
import { createFakeDevice } from '../../../test/app/createFakeDevice';
import { buildProfile } from '../../../test/app/fixtures';
import { renderApp } from '../../../test/app/renderApp';
import { NetworkError } from '../../services/ApiClient';

function setKycStatus(api, kycStatus) {
  api.setResponse(profileRoutes.getProfile, buildProfile({ kycStatus }));
}

function getDeletedUris(device) {
  return device.images.deleteImage.mock.calls.map(([{ uri }]) => uri);
}

async function openPassportStep(device = createFakeDevice()) {
  const api = createFakeApiClient();
  setKycStatus(api, 'none');
  api.setResponse(locationRoutes.checkLocation, { country: 'ES' });
  api.setResponse(kycRoutes.submitCheck, () => setKycStatus(api, 'pending'));
  await renderApp({ api, device });
  await pressButton(/^Verify your identity/);
  await pressButton('Start');
  return { api, device };
}

async function openLocationStep() {
  const app = await openPassportStep();
  for (const name of ['Take photo', 'Continue', 'Take photo', 'Continue']) {
    await pressButton(name);
  }
  return app;
}

async function openReviewStep() {
  const app = await openLocationStep();
  await pressButton('Allow location check');
  return app;
}

test('a blocked camera leads to the settings', async () => {
  const device = createFakeDevice();
  device.permissions.requestPermission.mockResolvedValue('blocked');
  await openPassportStep(device);

  await pressButton('Open settings');

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test('a cancelled crop deletes the original photo', async () => {
  const { device } = await openPassportStep();
  device.images.cropImage.mockResolvedValue(null);

  await pressButton('Choose from gallery');

  expect(getDeletedUris(device)).toEqual(['file:///photo.jpg']);
});

test('retaking deletes the previous photo', async () => {
  const { device } = await openPassportStep();
  await pressButton('Take photo');

  await pressButton('Retake');

  expect(getDeletedUris(device)).toContain('file:///cropped.jpg');
});

test('the location is not read before consent', async () => {
  const { device } = await openLocationStep();

  expect(device.geolocation.getCoordinates).not.toHaveBeenCalled();
});

test('a missing position is explained', async () => {
  const { device } = await openLocationStep();
  device.geolocation.getCoordinates.mockRejectedValue(new Error('Timeout'));

  await pressButton('Allow location check');

  expect(screen.getByText(/couldn’t find your location/)).toBeOnTheScreen();
});

test('shows the upload progress', async () => {
  const { api } = await openReviewStep();
  api.setResponse(kycRoutes.submitCheck, ({ onUploadProgress }) => {
    onUploadProgress(0.4);
    return new Promise(() => {});
  });

  await pressButton('Send for review');

  expect(screen.getByLabelText('Sending your photos · 40%')).toBeOnTheScreen();
});

test('deletes both photos after the upload', async () => {
  const { device } = await openReviewStep();
  device.images.deleteImage.mockClear();

  await pressButton('Send for review');
  await advanceTime(0);

  expect(getDeletedUris(device)).toEqual([
    'file:///cropped.jpg',
    'file:///photo.jpg',
  ]);
});

test('a retry after a lost reply shows the check as pending', async () => {
  const { api } = await openReviewStep();
  api.failNext(kycRoutes.submitCheck, new NetworkError('Timeout'));
  await pressButton('Send for review');
  setKycStatus(api, 'pending');
  api.failNext(
    kycRoutes.submitCheck,
    new ApiError('kyc_already_submitted', ''),
  );

  await pressButton('Send for review');

  expect(
    await screen.findByText('We’re checking your photos'),
  ).toBeOnTheScreen();
});

test('the Android back button returns to the previous step', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openLocationStep();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
  platform.restore();
});
