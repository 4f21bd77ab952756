import { locationRoutes } from '@orilla/contract/location';
import { profileRoutes } from '@orilla/contract/profile';
import { afterAll, expect, test } from 'vitest';
import { buildReading } from '../../../test/locations';
import { createTestServer } from '../../../test/server/createTestServer';

const server = await createTestServer();
afterAll(server.close);

async function checkLocation(body) {
  const holder = await server.createHolder();
  const result = await holder.request(locationRoutes.checkLocation, { body });
  return { ...result, holder };
}

test('returns the country of a reading', async () => {
  expect((await checkLocation(buildReading('Ceuta'))).country).toBe('ES');
});

test('refuses a reading without consent', async () => {
  await expect(
    checkLocation({ ...buildReading(), locationConsent: false }),
  ).rejects.toMatchObject({ code: 'location_consent_required' });
});

test('refuses a reading in no country', async () => {
  await expect(
    checkLocation(buildReading('Atlantic Ocean')),
  ).rejects.toMatchObject({ code: 'location_unknown' });
});

test('records consent on the profile', async () => {
  const { holder } = await checkLocation(buildReading());

  expect(await holder.request(profileRoutes.getProfile)).toMatchObject({
    locationConsent: true,
  });
});

test('the holder can withdraw consent', async () => {
  const { holder } = await checkLocation(buildReading());

  const profile = await holder.request(profileRoutes.updateProfile, {
    body: { locationConsent: false },
  });

  expect(profile.locationConsent).toBe(false);
});
