import type { profileRoutes } from '@orilla/contract/profile';
import type { z } from 'zod';
import type { ServerContext } from '../context';

type Preferences = z.output<typeof profileRoutes.updateProfile.body>;

export async function updatePreferences(
  { database, clock, live }: ServerContext,
  profileId: string,
  preferences: Preferences,
): Promise<void> {
  if (Object.keys(preferences).length === 0) {
    return;
  }
  const { locationConsent, ...columns } = preferences;
  await database
    .updateTable('profiles')
    .set(columns)
    .$if(locationConsent !== undefined, query =>
      query.set({ locationConsentAt: locationConsent ? clock.now() : null }),
    )
    .where('id', '=', profileId)
    .execute();
  live.publish(profileId, { type: 'changed', paths: ['/profile', '/wallets'] });
}
